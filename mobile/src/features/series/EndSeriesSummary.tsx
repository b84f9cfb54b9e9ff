import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner } from '@/components';
import { useNow } from '@/services';
import { toEpochMs } from '@/utils/time';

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
  // A game that has ended stays on the calendar, so only the future ones go.
  const hasEnded = toEpochMs(booking.endsAt) <= toEpochMs(useNow());
  return (
    <Banner
      icon="repeat"
      title={t('end.summaryTitle')}
      message={describeSeriesEnd(data?.retainedBookings ?? [], hasEnded ? undefined : booking)}
    />
  );
}
