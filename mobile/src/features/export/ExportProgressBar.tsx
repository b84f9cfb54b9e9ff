import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '@/components';
import { ProportionBar } from '@/features/reports/charts/ProportionBar';
import { formatRate } from '@/features/reports/reportFormats';

import type { ExportProgress } from './useWorkbookExport';

export function ExportProgressBar({ step, completedShare }: ExportProgress): ReactElement {
  const { t } = useTranslation('export');
  const label = t(`progress.${step}`);
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text weight="medium" aria-live="polite">
          {label}
        </Text>
        <Text variant="secondary" tabular>
          {formatRate(completedShare, 0)}
        </Text>
      </Row>
      <ProportionBar
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(completedShare * 100)}
        proportion={completedShare}
      />
    </Column>
  );
}
