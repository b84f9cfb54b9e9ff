import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError, useApi } from '@/api';
import { Banner, EmptyState, ErrorState, Row, Screen, SegmentedControl } from '@/components';
import { useToday } from '@/features/calendar/useToday';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useConnectionStatus, useServerQuery } from '@/sync';

import { CourtFilter } from './CourtFilter';
import { DateRangeFields } from './DateRangeFields';
import { PeriodNavigator } from './PeriodNavigator';
import { ReportContent } from './ReportContent';
import {
  createPeriod,
  getLatestEndDate,
  getNearestDate,
  PERIOD_TYPES,
  type ReportPeriod,
} from './reportPeriod';
import { ReportSkeleton } from './ReportSkeleton';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { isOnline } = useConnectionStatus();
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<ReportPeriod>();
  const [courtId, setCourtId] = useState<string | null>(null);
  const period = chosenPeriod ?? createPeriod('week', today);
  const query = { from: period.from, to: period.to, courtId: courtId ?? undefined };
  const {
    data: report,
    error,
    refetch,
  } = useServerQuery({
    queryKey: ['report', query],
    queryFn: ({ signal }) => api.get('/reports', { query, signal }),
    // The tab stays mounted, and every change to a booking would recompute a report nobody sees.
    subscribed: useIsFocused(),
  });
  const isOffline = !isOnline || isConnectionError(error);

  function renderReport(): ReactElement {
    if (!report) {
      if (!error) return <ReportSkeleton />;
      return isOffline ? (
        <ErrorState offline message={t('offline.message')} onRetry={refetch} />
      ) : (
        <ErrorState title={t('error.title')} onRetry={refetch} />
      );
    }
    if (report.bookingCount === 0 && report.payments.length === 0) {
      const date = getNearestDate(period, today);
      return (
        <EmptyState
          illustration="reports"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'calendar-outline',
            onPress: () => router.navigate({ pathname: '/', params: { date } }),
          }}
        />
      );
    }
    // The key clears the charts' selections when the period or court changes.
    return <ReportContent key={JSON.stringify(query)} report={report} courtId={courtId} />;
  }

  return (
    <Screen
      title={t('title')}
      navigation="none"
      actions={<NotificationBell />}
      onRefresh={refetch}
      banner={
        report &&
        (isOffline || error) && (
          <Banner
            variant="bar"
            icon={isOffline ? 'cloud-offline-outline' : undefined}
            message={t(isOffline ? 'offline.stale' : 'error.stale')}
          />
        )
      }
    >
      <SegmentedControl
        aria-label={t('period.label')}
        options={PERIOD_TYPES.map((type) => ({ value: type, label: t(`period.${type}`) }))}
        value={period.type}
        onChange={(type) => setPeriod(createPeriod(type, getNearestDate(period, today)))}
      />
      {period.type === 'custom' && (
        <DateRangeFields
          range={period}
          today={today}
          getLatestEndDate={getLatestEndDate}
          onChange={(range) => setPeriod({ type: 'custom', ...range })}
        />
      )}
      <Row gap="xs">
        <PeriodNavigator period={period} today={today} onChange={setPeriod} />
        <CourtFilter courtId={courtId} onChange={setCourtId} />
      </Row>
      {renderReport()}
    </Screen>
  );
}
