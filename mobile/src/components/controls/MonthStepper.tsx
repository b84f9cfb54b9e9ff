import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, formatMonth, getMonthEnd, type LocalDate } from '@/utils/time';

import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { IconButton } from './IconButton';

interface MonthStepperProps {
  /** The first day of the month. */
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (month: LocalDate) => void;
}

export function MonthStepper({
  value,
  minDate,
  maxDate,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        aria-label={t('previousMonth')}
        disabled={minDate !== undefined && value <= minDate}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {formatMonth(value)}
      </Text>
      <IconButton
        icon="chevron-forward"
        aria-label={t('nextMonth')}
        disabled={maxDate !== undefined && getMonthEnd(value) >= maxDate}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Row>
  );
}
