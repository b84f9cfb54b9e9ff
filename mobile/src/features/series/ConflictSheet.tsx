import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Column, Row, Sheet, Text } from '@/components';
import { formatDate, type LocalDate } from '@/utils/time';

export interface SeriesConflicts {
  operation: 'create' | 'update';
  dates: LocalDate[];
}

interface ConflictSheetProps extends SeriesConflicts {
  isOpen: boolean;
  onAnswer: (isAccepted: boolean) => void;
}

export function ConflictSheet({
  isOpen,
  operation,
  dates,
  onAnswer,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation('series');
  const count = dates.length;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onAnswer(false)}
      title={t('conflicts.title', { count })}
      footer={
        <Column gap="sm">
          <Button
            label={t(
              operation === 'create' ? 'conflicts.confirmCreate' : 'conflicts.confirmUpdate',
            )}
            onPress={() => onAnswer(true)}
          />
          <Button variant="neutral" label={t('conflicts.back')} onPress={() => onAnswer(false)} />
        </Column>
      }
    >
      <Text color="textSecondary">{t(`conflicts.${operation}`, { count })}</Text>
      <Row wrap>
        {dates.map((date) => (
          <Badge key={date} tone="warning" icon="calendar-outline" label={formatDate(date)} />
        ))}
      </Row>
    </Sheet>
  );
}
