import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateSheet, IconButton, Row, Text, Touchable, useDisclosure } from '@/components';
import { spacing } from '@/constants/theme';
import type { LocalDate } from '@/utils/time';

import {
  createPeriod,
  formatReportPeriod,
  getNearestDate,
  shiftPeriod,
  type ReportPeriod,
} from './reportPeriod';

interface PeriodNavigatorProps {
  period: ReportPeriod;
  today: LocalDate;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodNavigator({ period, today, onChange }: PeriodNavigatorProps): ReactElement {
  const { t } = useTranslation('reports');
  const { isOpen, open, close } = useDisclosure();
  const periodName = formatReportPeriod(period);
  const label = (
    <Text variant="bodyStrong" align="center" style={styles.label}>
      {periodName}
    </Text>
  );

  return (
    <Row gap="none" justify="space-between" style={styles.navigator}>
      <IconButton
        icon="chevron-back"
        aria-label={t('period.previous')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      {period.type === 'custom' ? (
        label
      ) : (
        <Touchable
          aria-label={t('period.change', { period: periodName })}
          onPress={open}
          hitSlop={{ top: spacing.lg, bottom: spacing.lg }}
          style={styles.labelButton}
        >
          {label}
        </Touchable>
      )}
      <IconButton
        icon="chevron-forward"
        aria-label={t('period.next')}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
      <DateSheet
        title={t('period.pickDate')}
        isOpen={isOpen}
        onClose={close}
        value={getNearestDate(period, today)}
        today={today}
        onSelect={(date) => onChange(createPeriod(period.type, date))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The width does not depend on the label, so the arrows stay under a finger that keeps tapping.
  navigator: { flex: 1, marginLeft: -spacing.sm },
  labelButton: { flexShrink: 1 },
  label: { fontSize: 14 },
});
