import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, DateField, Field, Row, TimeField } from '@/components';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import type { Interval } from '@/utils/interval';
import { MAX_DAYS_AHEAD } from '@/utils/slots';
import { addDays, formatTime, parseTimeOfDay, toInstant, toLocalDate } from '@/utils/time';

import { getDayPeriod, listPeriodPresets, MAX_CLOSURE_DAYS_BACK } from './closurePeriod';

interface PeriodFieldsProps {
  value: Interval;
  onChange: (period: Interval) => void;
  error?: string;
}

export function PeriodFields({ value, onChange, error }: PeriodFieldsProps): ReactElement {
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
      <Row align="flex-start">
        <View style={styles.date}>
          <DateField
            label={t('form.startDate')}
            value={startDate}
            today={today}
            minDate={addDays(today, -MAX_CLOSURE_DAYS_BACK)}
            maxDate={addDays(today, MAX_DAYS_AHEAD - 1)}
            // Another date is usually a holiday, which takes that day's whole opening hours.
            onChange={(date) => date !== startDate && onChange(getDayPeriod(facility, date))}
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label={t('form.startTime')}
            value={formatTime(value.start, timezone)}
            onChange={(time) =>
              onChange({ ...value, start: toInstant(startDate, parseTimeOfDay(time), timezone) })
            }
          />
        </View>
      </Row>
      <Row align="flex-start">
        <View style={styles.date}>
          <DateField
            label={t('form.endDate')}
            value={endDate}
            today={today}
            minDate={startDate}
            error={error}
            onChange={(date) =>
              date !== endDate && onChange({ ...value, end: getDayPeriod(facility, date).end })
            }
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label={t('form.endTime')}
            value={formatTime(value.end, timezone)}
            onChange={(time) =>
              onChange({ ...value, end: toInstant(endDate, parseTimeOfDay(time), timezone) })
            }
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });
