import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getPaymentMethodLabel } from '@/features/payments/paymentMethods';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';

import { ProportionBar } from './charts/ProportionBar';
import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import { formatHours, formatRate } from './reportFormats';
import type { Report } from './reportTypes';

const COLLAPSED_ROW_COUNT = 6;

interface BreakdownRow {
  key: string;
  title: string;
  detail: string;
  amountCents: number;
}

interface BreakdownCardProps {
  subject: 'courts' | 'sports' | 'payments';
  rows: BreakdownRow[];
  total?: string;
}

/** Amounts, each with a bar in proportion to the highest. */
function BreakdownCard({ subject, rows, total }: BreakdownCardProps): ReactElement | null {
  const { t } = useTranslation(['reports', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const maxCents = Math.max(1, ...rows.map((row) => row.amountCents));
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ReportCard
      title={t(`${subject}.title`)}
      explanation={t(`${subject}.explanation`)}
      total={total}
    >
      {visibleRows.map(({ key, title, detail, amountCents }) => (
        <Column key={key} gap="xs">
          <FigureRow title={title} detail={detail} value={formatMoney(amountCents)} />
          <ProportionBar proportion={amountCents / maxCents} />
        </Column>
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="text"
          size="small"
          label={t('common:seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ReportCard>
  );
}

export function CourtsCard({ courts }: Pick<Report, 'courts'>): ReactElement {
  const { t } = useTranslation('reports');
  const getCourtName = useCourtName();
  const rows = courts.map((court) => ({
    key: court.courtId,
    title: getCourtName(court.courtId),
    detail: t('courts.detail', { rate: formatRate(court.occupancyRate) }),
    amountCents: court.revenueCents,
  }));
  return <BreakdownCard subject="courts" rows={rows} />;
}

export function SportsCard({ sports }: Pick<Report, 'sports'>): ReactElement {
  const { t } = useTranslation('reports');
  const rows = sports.map(({ sport, revenueCents, occupancyRate, bookedMinutes }) => ({
    key: sport,
    title: getSportLabel(sport),
    detail: t('sports.detail', {
      rate: formatRate(occupancyRate),
      duration: formatHours(bookedMinutes),
    }),
    amountCents: revenueCents,
  }));
  return <BreakdownCard subject="sports" rows={rows} />;
}

export function PaymentsCard({ payments }: Pick<Report, 'payments'>): ReactElement {
  const { t } = useTranslation('reports');
  const totalCents = payments.reduce((sum, payment) => sum + payment.amountCents, 0);
  const rows = payments.map(({ method, amountCents }) => ({
    key: method,
    title: getPaymentMethodLabel(method),
    detail: t('payments.detail', { rate: formatRate(amountCents / totalCents, 0) }),
    amountCents,
  }));
  return <BreakdownCard subject="payments" rows={rows} total={formatMoney(totalCents)} />;
}
