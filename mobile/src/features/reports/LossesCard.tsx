import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { formatMoney } from '@/utils/money';

import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import { formatBookingCount } from './reportFormats';
import type { Report } from './reportTypes';

export function LossesCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const totalCents = report.lateCancellationLossCents + report.noShowLossCents;
  return (
    <ReportCard
      title={t('losses.title')}
      explanation={t('losses.explanation')}
      total={totalCents > 0 ? formatMoney(totalCents) : undefined}
    >
      {totalCents === 0 ? (
        <Banner variant="compact" tone="success" message={t('losses.none')} />
      ) : (
        <>
          <FigureRow
            title={t('losses.lateCancellations')}
            detail={formatBookingCount(report.lateCancellationCount)}
            value={formatMoney(report.lateCancellationLossCents)}
          />
          <FigureRow
            title={t('losses.unpaidNoShows')}
            detail={formatBookingCount(report.unpaidNoShowCount)}
            value={formatMoney(report.noShowLossCents)}
          />
        </>
      )}
    </ReportCard>
  );
}
