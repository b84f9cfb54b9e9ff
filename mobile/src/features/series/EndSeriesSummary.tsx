import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner } from '@/components';

import { useSeriesDetail } from './seriesQueries';
import { describeSeriesEnd } from './seriesText';

/** Says what cancelling `booking` and the following ones does. */
export function EndSeriesSummary({ booking }: { booking: Booking }): ReactElement | null {
  return booking.seriesId === null ? null : (
    <Summary seriesId={booking.seriesId} booking={booking} />
  );
}

function Summary({ seriesId, booking }: { seriesId: string; booking: Booking }): ReactElement {
  const { t } = useTranslation('series');
  const { data } = useSeriesDetail(seriesId, booking.businessDate);
  return (
    <Banner
      icon="repeat"
      title={t('end.summaryTitle')}
      message={describeSeriesEnd(data?.retainedBookings ?? [], booking)}
    />
  );
}
