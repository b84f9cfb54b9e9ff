import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema, Booking } from '@/api/types';
import { ListGroup, ListRow, Section, useConfirm, useErrorToast } from '@/components';
import { useSession } from '@/session';

import { describeSeriesEnd } from './seriesText';
import { useEndSeries } from './useEndSeries';

interface SeriesActionsProps {
  detail: ApiSchema<'SeriesDetail'>;
  nextBooking: Booking;
}

export function SeriesActions({ detail, nextBooking }: SeriesActionsProps): ReactElement {
  const { t } = useTranslation('series');
  const { isOwner } = useSession();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const endSeries = useEndSeries();
  const seriesId = detail.series.id;

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('end.title'),
      message: describeSeriesEnd(detail.retainedBookings),
      confirmLabel: t('end.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    endSeries.mutate({ seriesId }, { onError: showError });
  }

  return (
    <Section title={t('detail.manage')}>
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          title={t('detail.edit')}
          onPress={() => router.push(`/bookings/${nextBooking.id}/edit`)}
        />
        {isOwner && (
          <ListRow
            icon="pricetag-outline"
            title={t('detail.reprice')}
            onPress={() => router.push(`/series/${seriesId}/reprice`)}
          />
        )}
        <ListRow
          destructive
          icon="stop-circle-outline"
          title={t('detail.end')}
          chevron={false}
          disabled={endSeries.isPending}
          onPress={() => void confirmEnd()}
        />
      </ListGroup>
    </Section>
  );
}
