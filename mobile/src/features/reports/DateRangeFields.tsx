import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField, Row } from '@/components';
import type { LocalDate } from '@/utils/time';

import { getNearestDate, type DateRange } from './reportPeriod';

interface DateRangeFieldsProps {
  range: DateRange;
  today: LocalDate;
  /** Limits the length of the range. */
  getLatestEndDate?: (from: LocalDate) => LocalDate;
  onChange: (range: DateRange) => void;
}

/** Choosing a start moves the end as little as keeps the range valid. */
export function DateRangeFields({
  range,
  today,
  getLatestEndDate,
  onChange,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation('reports');

  function changeStart(from: LocalDate): void {
    const allowedEnds = { from, to: getLatestEndDate?.(from) ?? range.to };
    onChange({ from, to: getNearestDate(allowedEnds, range.to) });
  }

  return (
    <Row align="flex-start" wrap>
      <View style={styles.field}>
        <DateField
          label={t('period.from')}
          value={range.from}
          today={today}
          onChange={changeStart}
        />
      </View>
      <View style={styles.field}>
        <DateField
          label={t('period.to')}
          value={range.to}
          today={today}
          minDate={range.from}
          maxDate={getLatestEndDate?.(range.from)}
          onChange={(to) => onChange({ from: range.from, to })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
