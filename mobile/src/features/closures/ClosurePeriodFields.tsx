import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, DateTimeFields, Field } from '@/components';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import type { Interval } from '@/utils/interval';
import { MAX_DAYS_AHEAD } from '@/utils/slots';
import { addDays, formatTime, parseTimeOfDay, toInstant, toLocalDate } from '@/utils/time';

import { getDayPeriod, listPeriodPresets, MAX_CLOSURE_DAYS_BACK } from './closurePeriod';

interface ClosurePeriodFieldsProps {
  value: Interval;
  onChange: (period: Interval) => void;
  error?: string;
}

export function ClosurePeriodFields({
  value,
  onChange,
  error,
}: ClosurePeriodFieldsProps): ReactElement {
  const { t } = useTranslation('closures');
  const { facility } = useFacilityConfig();
  const { timezone } = facility;
  const now = useNow();
  const today = toLocalDate(now, timezone);
  const presets = listPeriodPresets(facility, now);
  const startDate = toLocalDate(value.start, timezone);
  const endDate = toLocalDate(value.end, timezone);

  return (
    <>
      <Field label={t('form.period')}>
        <ChipGroup
          aria-label={t('form.period')}
          options={presets.map(({ preset }) => ({
            value: preset,
            label: t(`form.presets.${preset}`),
          }))}
          value={
            presets.find(({ period }) => period.start === value.start && period.end === value.end)
              ?.preset
          }
          onChange={(selected) =>
            onChange(presets.find(({ preset }) => preset === selected)?.period ?? value)
          }
        />
      </Field>
      <DateTimeFields
        date={{
          label: t('form.startDate'),
          value: startDate,
          today,
          minDate: addDays(today, -MAX_CLOSURE_DAYS_BACK),
          maxDate: addDays(today, MAX_DAYS_AHEAD - 1),
          // Another date is usually a holiday, which takes that day's whole opening hours.
          onChange: (date) => date !== startDate && onChange(getDayPeriod(facility, date)),
        }}
        time={{
          label: t('form.startTime'),
          value: formatTime(value.start, timezone),
          onChange: (time) =>
            onChange({ ...value, start: toInstant(startDate, parseTimeOfDay(time), timezone) }),
        }}
      />
      <DateTimeFields
        date={{
          label: t('form.endDate'),
          value: endDate,
          today,
          minDate: startDate,
          error,
          onChange: (date) =>
            date !== endDate && onChange({ ...value, end: getDayPeriod(facility, date).end }),
        }}
        time={{
          label: t('form.endTime'),
          value: formatTime(value.end, timezone),
          onChange: (time) =>
            onChange({ ...value, end: toInstant(endDate, parseTimeOfDay(time), timezone) }),
        }}
      />
    </>
  );
}
