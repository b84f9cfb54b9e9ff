import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Text } from '@/components';
import { addMonths, formatMonth, type LocalDate } from '@/utils/time';

interface MonthStepperProps {
  /** The first day of the month. */
  value: LocalDate;
  onChange: (month: LocalDate) => void;
}

export function MonthStepper({ value, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        aria-label={t('previousMonth')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {formatMonth(value)}
      </Text>
      <IconButton
        icon="chevron-forward"
        aria-label={t('nextMonth')}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Row>
  );
}
