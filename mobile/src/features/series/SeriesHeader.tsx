import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import { Badge, Banner, Card, Column, HeroCard, Icon, Row, Text } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { useSession } from '@/session';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';
import { formatDate, formatTimeRange } from '@/utils/time';

import { formatFrequency } from './recurrence';
import { getTablePriceCents } from './tablePrice';

/** The schedule, price and customer of a series. */
export function SeriesHeader({
  summary: { series, nextBooking },
}: {
  summary: ApiSchema<'SeriesSummary'>;
}): ReactElement {
  const { t } = useTranslation('series');
  const { isOwner } = useSession();
  const config = useFacilityConfig();
  const customer = useCustomer(series.customerId);
  const getCourtName = useCourtName();
  const tablePriceCents = getTablePriceCents(config, series);
  const isPriceOutdated =
    !series.priceOverridden && tablePriceCents !== null && tablePriceCents !== series.priceCents;

  return (
    <>
      <HeroCard>
        <Row wrap>
          <Badge icon="repeat" label={formatFrequency(series.businessDate, series.intervalWeeks)} />
          {!nextBooking && <Badge tone="neutral" label={t('ended')} />}
          {nextBooking && series.endDate && (
            <Badge tone="inverse" label={t('detail.until', { date: formatDate(series.endDate) })} />
          )}
        </Row>
        <Column gap="xxs">
          <Text variant="display" color="textInverse" tabular>
            {formatTimeRange(series.startsAt, series.endsAt, config.facility.timezone)}
          </Text>
          <Text color="textInverseMuted">{`${getCourtName(series.courtId)} · ${getSportLabel(series.sport)}`}</Text>
          <Text color="textInverseMuted" tabular>
            {t('detail.pricePerGame', { amount: formatMoney(series.priceCents) })}
          </Text>
        </Column>
      </HeroCard>
      {isOwner && nextBooking && isPriceOutdated && (
        <Banner
          title={t('detail.priceChangedTitle')}
          message={t('detail.priceChanged', { amount: formatMoney(tablePriceCents) })}
          action={{
            label: t('detail.priceChangedAction'),
            onPress: () => router.push(`/series/${series.id}/reprice`),
          }}
        />
      )}
      <Card onPress={customer && (() => router.push(`/customers/${customer.id}`))}>
        <CustomerIdentity
          customer={customer}
          trailing={customer && <Icon name="chevron-forward" size={18} color="textDisabled" />}
        />
      </Card>
    </>
  );
}
