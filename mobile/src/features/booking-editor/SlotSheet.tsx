import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Court } from '@/api/types';
import { Banner, ChipGroup, Section, Sheet, Skeleton, TimeGrid } from '@/components';
import { radii } from '@/constants/theme';
import { listActiveCourts } from '@/features/calendar/activeCourts';
import { DateBar } from '@/features/calendar/DateBar';
import { useToday } from '@/features/calendar/useToday';
import { getOpenInterval } from '@/utils/openingHours';
import { listBookableSlots, MAX_DAYS_AHEAD } from '@/utils/slots';
import { addDays, formatDuration, formatTime } from '@/utils/time';

import type { BookingSlot } from './bookingForm';
import { isCourtFree } from './slotRules';
import { useSlotContext } from './useSlotContext';

const VISIBLE_COURT_COUNT = 4;

interface SlotPickerProps {
  slot: BookingSlot;
  bookingId: string;
  onSelect: (selection: Pick<BookingSlot, 'date' | 'courtId' | 'start'>) => void;
}

interface SlotSheetProps extends SlotPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Browses dates and courts for a free time. The form changes only when a time is picked. */
export function SlotSheet({ isOpen, onClose, onSelect, ...props }: SlotSheetProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('slot.title')}>
      <SlotPicker
        {...props}
        onSelect={(selection) => {
          onSelect(selection);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** In a long list the slot's own court comes first, where it is in view. */
function orderCourts(courts: Court[], courtId: string): Court[] {
  if (courts.length <= VISIBLE_COURT_COUNT) return courts;
  return [
    ...courts.filter(({ id }) => id === courtId),
    ...courts.filter(({ id }) => id !== courtId),
  ];
}

function SlotPicker({ slot, bookingId, onSelect }: SlotPickerProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const today = useToday();
  const [date, setDate] = useState(slot.date < today ? today : slot.date);
  const [requestedCourtId, setCourtId] = useState(slot.courtId);
  const context = useSlotContext(date, bookingId);
  const { facility, dayStatus } = context;
  const courts = listActiveCourts(context.courts);
  const courtId = (courts.find(({ id }) => id === requestedCourtId) ?? courts[0])?.id ?? '';

  const times = listBookableSlots(facility, date, context, slot.durationMinutes).map(
    (interval) => ({
      start: interval.start,
      label: formatTime(interval.start, facility.timezone),
      isOccupied: !isCourtFree(context, courtId, interval),
    }),
  );
  const selectedTime = times.find(({ start }) => start === slot.start && courtId === slot.courtId);
  const duration = formatDuration(slot.durationMinutes);

  function renderTimes(): ReactElement {
    if (!getOpenInterval(facility, date))
      return <Banner tone="neutral" message={t('slot.closed')} />;
    if (dayStatus === 'loading') return <Skeleton height={136} radius={radii.input} />;
    if (times.every(({ isOccupied }) => isOccupied)) {
      return <Banner tone="neutral" message={t('slot.noFreeTimes')} />;
    }
    return (
      <>
        {dayStatus !== 'ready' && (
          <Banner icon="cloud-offline-outline" message={t('slot.unverified')} />
        )}
        <TimeGrid
          value={selectedTime?.label}
          options={times.map(({ label }) => label)}
          disabledOptions={times.filter(({ isOccupied }) => isOccupied).map(({ label }) => label)}
          onSelect={(label) => {
            const start = times.find((time) => time.label === label)?.start ?? null;
            onSelect({ date, courtId, start });
          }}
        />
      </>
    );
  }

  return (
    <>
      <DateBar
        date={date}
        today={today}
        minDate={today}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        onSelect={setDate}
      />
      {courts.length > 1 && (
        <ChipGroup
          scrollable
          aria-label={t('slot.court')}
          options={orderCourts(courts, slot.courtId).map((court) => ({
            value: court.id,
            label: court.name,
          }))}
          value={courtId}
          onChange={setCourtId}
        />
      )}
      <Section title={t(dayStatus === 'ready' ? 'slot.freeTimes' : 'slot.times', { duration })}>
        {renderTimes()}
      </Section>
    </>
  );
}
