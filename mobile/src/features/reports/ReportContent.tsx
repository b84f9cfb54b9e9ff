import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { formatMoney } from '@/utils/money';

import { CourtsCard, PaymentsCard, SportsCard } from './BreakdownCards';
import { HeatmapCard } from './HeatmapCard';
import { EmptiestHoursCard, TopHoursCard } from './HourRankings';
import { LossesCard } from './LossesCard';
import { RateTiles } from './RateTiles';
import type { Report } from './reportTypes';
import { RevenueCard } from './RevenueCard';
import { TopCustomersCard } from './TopCustomersCard';

interface ReportContentProps {
  report: Report;
  courtId: string | null;
}

export function ReportContent({ report, courtId }: ReportContentProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <RevenueCard report={report} />
      <RateTiles report={report} />
      {report.unmarkedCount > 0 && (
        <Banner
          icon="hourglass-outline"
          title={t('unmarked.title', { amount: formatMoney(report.unmarkedRevenueCents) })}
          message={t('unmarked.message', { count: report.unmarkedCount })}
          action={{
            label: t('unmarked.action'),
            onPress: () => router.navigate({ pathname: '/tasks', params: { type: 'complete' } }),
          }}
        />
      )}
      <HeatmapCard report={report} />
      <TopHoursCard cells={report.topHours} />
      <EmptiestHoursCard cells={report.emptiestHours} courtId={courtId} />
      {report.courts.length > 1 && <CourtsCard courts={report.courts} />}
      <SportsCard sports={report.sports} />
      <TopCustomersCard customers={report.topCustomers} />
      <PaymentsCard payments={report.payments} />
      <LossesCard report={report} />
    </>
  );
}
