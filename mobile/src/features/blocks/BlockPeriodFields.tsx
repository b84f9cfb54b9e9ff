import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, DateTimeFields, Row } from '@/components';
import { useToday } from '@/features/calendar/useToday';
import { useFacilityConfig } from '@/sync';
import type { Interval } from '@/utils/interval';
import { getBusinessDate, getOpenInterval } from '@/utils/openingHours';
import { addDays, listDates } from '@/utils/time';

import { type BlockPeriod, moveBlockStart, toBlockInterval, toBlockPeriod } from './blockForm';

interface BlockPeriodFieldsProps {
  period: BlockPeriod;
  error: string | undefined;
  onChange: (period: BlockPeriod) => void;
}

export function BlockPeriodFields({
  period,
  error,
  onChange,
}: BlockPeriodFieldsProps): ReactElement {
  const { t } = useTranslation('blocks');
  const { facility } = useFacilityConfig();
  const { timezone } = facility;
  const today = useToday();
  const { start, end } = toBlockInterval(period, timezone);

  function listPresets(): { label: string; interval: Interval }[] {
    const date = getBusinessDate(facility, start);
    const day = getOpenInterval(facility, date);
    if (!day || start >= day.end) return [];
    const weekEnds = listDates(date, addDays(date, 6)).map(
      (weekDate) => getOpenInterval(facility, weekDate)?.end ?? day.end,
    );
    return [
      { label: t('presets.untilClosing'), interval: { start, end: day.end } },
      { label: t('presets.wholeDay'), interval: day },
      { label: t('presets.week'), interval: { start, end: Math.max(...weekEnds) } },
    ];
  }

  return (
    <>
      <DateTimeFields
        date={{
          label: t('startDate'),
          value: period.startDate,
          today,
          minDate: today,
          onChange: (startDate) => onChange(moveBlockStart(period, { startDate }, timezone)),
        }}
        time={{
          label: t('startTime'),
          value: period.startTime,
          onChange: (startTime) => onChange(moveBlockStart(period, { startTime }, timezone)),
        }}
      />
      <DateTimeFields
        date={{
          label: t('endDate'),
          value: period.endDate,
          today,
          minDate: period.startDate,
          onChange: (endDate) => onChange({ ...period, endDate }),
        }}
        time={{
          label: t('endTime'),
          value: period.endTime,
          onChange: (endTime) => onChange({ ...period, endTime }),
        }}
      />
      {error ? <Banner variant="compact" tone="danger" message={error} /> : null}
      <Row wrap role="group" aria-label={t('presets.label')}>
        {listPresets().map(({ label, interval }) => (
          <Chip
            key={label}
            label={label}
            selected={interval.start === start && interval.end === end}
            onPress={() => onChange(toBlockPeriod(interval, timezone))}
          />
        ))}
      </Row>
    </>
  );
}
