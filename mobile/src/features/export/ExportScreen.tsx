import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError, useApi } from '@/api';
import {
  Banner,
  Button,
  ChipGroup,
  Column,
  ErrorState,
  HeroCard,
  ListSkeleton,
  Screen,
  Section,
  Text,
} from '@/components';
import { useToday } from '@/features/calendar/useToday';
import { DateRangeFields } from '@/features/reports/DateRangeFields';
import { createPeriod, type DateRange } from '@/features/reports/reportPeriod';
import { useFacilityConfig, useServerQuery } from '@/sync';

import { ExportContents, ExportPartList } from './ExportContents';
import { PERIOD_CHOICES, resolvePeriod, type ExportPart, type PeriodChoice } from './exportPeriod';
import { ExportProgressBar } from './ExportProgressBar';
import { listFacilitySheets } from './sheets';
import { EXPORT_TIMEOUT_MS, useWorkbookExport } from './useWorkbookExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('export');
  const api = useApi();
  const { facility } = useFacilityConfig();
  const today = useToday();
  const { exportWorkbook, progress } = useWorkbookExport();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>('all');
  const [customRange, setCustomRange] = useState<DateRange>(() => createPeriod('custom', today));
  const [exportedParts, setExportedParts] = useState<ExportPart[]>([]);
  const { from, to } = resolvePeriod(periodChoice, today, customRange);
  const {
    data: parts,
    error,
    refetch,
  } = useServerQuery({
    queryKey: ['exportParts', from, to],
    queryFn: ({ signal }) => api.get('/export/parts', { query: { from, to }, signal }),
  });
  const singlePart = parts?.length === 1 ? parts[0] : undefined;

  async function exportPart(part: ExportPart, partNumber?: number): Promise<void> {
    const isExported = await exportWorkbook(async () => {
      const data = await api.get('/export', {
        query: { from: part.from ?? undefined, to: part.to ?? undefined },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      const sheets = listFacilitySheets(data);
      return { type: 'facility', name: facility.name, partNumber, sheets };
    });
    if (isExported) setExportedParts((previousParts) => [...previousParts, part]);
  }

  function renderContents(): ReactElement {
    if (singlePart) return <ExportContents part={singlePart} />;
    if (parts) {
      return (
        <ExportPartList
          parts={parts}
          exportedParts={exportedParts}
          disabled={progress !== null}
          onExport={exportPart}
        />
      );
    }
    if (!error) return <ListSkeleton rowCount={3} />;
    const isOffline = isConnectionError(error);
    const message = isOffline ? t('offline') : undefined;
    return <ErrorState compact offline={isOffline} message={message} onRetry={refetch} />;
  }

  function renderFooter(): ReactNode {
    if (progress) return <ExportProgressBar {...progress} />;
    if (!singlePart) return null;
    return (
      <Button icon="share-outline" label={t('action')} onPress={() => exportPart(singlePart)} />
    );
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      <HeroCard>
        <Column gap="xs">
          <Text variant="heading" color="textInverse">
            {t('intro.title')}
          </Text>
          <Text variant="secondary" color="textInverseMuted">
            {t('intro.message')}
          </Text>
        </Column>
      </HeroCard>
      <Section title={t('period.title')}>
        <ChipGroup
          aria-label={t('period.title')}
          options={PERIOD_CHOICES.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={periodChoice}
          onChange={setPeriodChoice}
        />
      </Section>
      {periodChoice === 'custom' && (
        <DateRangeFields range={customRange} today={today} onChange={setCustomRange} />
      )}
      {renderContents()}
      {parts && (
        <Banner tone="neutral" icon="shield-checkmark-outline" message={t('privacyNotice')} />
      )}
    </Screen>
  );
}
