import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorState } from '@/components';
import { useDaySchedule, useFacilityConfig, useQueuedBookings } from '@/sync';
import type { LocalDate } from '@/utils/time';

import { ClosedDayState, NoCourtsState, StateContainer } from './emptyStates';
import { buildColumns } from './grid/columns';
import { getGridRange } from './grid/gridLayout';
import { GridSkeleton } from './grid/GridSkeleton';
import { ScheduleGrid } from './grid/ScheduleGrid';

interface DayViewProps {
  date: LocalDate;
  today: LocalDate;
  onShowCancelled: () => void;
}

/** The grid of `date`, or the reason why there is none. */
export function DayView({ date, today, onShowCancelled }: DayViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { facility, courts } = useFacilityConfig();
  const { schedule, status, retry } = useDaySchedule(date);
  const queuedBookings = useQueuedBookings().filter((entry) => entry.businessDate === date);

  if (courts.length === 0) return <NoCourtsState />;
  if (!schedule) {
    if (status === 'loading') return <GridSkeleton />;
    return (
      <StateContainer>
        {status === 'offline' ? (
          <ErrorState
            offline
            title={t('notCached.title')}
            message={t('notCached.message')}
            onRetry={retry}
          />
        ) : (
          <ErrorState onRetry={retry} />
        )}
      </StateContainer>
    );
  }

  const columns = buildColumns(courts, schedule, queuedBookings);
  if (columns.length === 0) return <NoCourtsState />;

  const cancelledCount = schedule.bookings.filter(({ status }) => status === 'cancelled').length;
  const cancelledButton = cancelledCount > 0 && (
    <Button
      variant="text"
      size="small"
      icon="close-circle-outline"
      label={t('cancelledCount', { count: cancelledCount })}
      onPress={onShowCancelled}
    />
  );

  const range = getGridRange(facility, date, columns);
  if (!range) return <ClosedDayState date={date} footer={cancelledButton} />;

  return (
    <>
      {date < today && <Banner variant="bar" tone="neutral" message={t('pastDate')} />}
      <ScheduleGrid
        date={date}
        isToday={date === today}
        range={range}
        columns={columns}
        footer={cancelledButton}
      />
    </>
  );
}
