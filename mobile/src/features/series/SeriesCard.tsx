import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Text,
  Touchable,
} from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatDayMonth, type LocalDate } from '@/utils/time';

import { formatSeriesSchedule } from './recurrence';

interface SeriesCardProps {
  summary: ApiSchema<'SeriesSummary'>;
  month: LocalDate;
  isPaying: boolean;
  onPay: () => void;
}

export function SeriesCard({ summary, month, isPaying, onPay }: SeriesCardProps): ReactElement {
  const { t } = useTranslation('series');
  const { timezone } = useFacilityConfig().facility;
  const getCourtName = useCourtName();
  const { series, nextBooking, gameCount, totalCents, balanceCents } = summary;
  const name = getCustomerName(useCustomer(series.customerId));
  const nextGame = nextBooking
    ? t('nextGame', { date: formatDayMonth(nextBooking.businessDate) })
    : t('ended');

  return (
    <Card>
      <Touchable
        onPress={() => router.push({ pathname: '/series/[id]', params: { id: series.id, month } })}
      >
        <Row gap="md">
          <Avatar name={name} />
          <Column gap="none" flex>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" tabular>
              {formatSeriesSchedule(series, timezone)}
            </Text>
            <Text variant="secondary">{`${getCourtName(series.courtId)} · ${nextGame}`}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textDisabled" />
        </Row>
      </Touchable>
      <Divider />
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Text variant="bodyStrong" tabular>
            {balanceCents > 0
              ? t('owes', { amount: formatMoney(balanceCents) })
              : formatMoney(totalCents)}
          </Text>
          <Text variant="secondary" tabular>
            {[
              t('gameCount', { count: gameCount }),
              ...(balanceCents > 0 ? [formatMoney(totalCents)] : []),
            ].join(' · ')}
          </Text>
        </Column>
        {balanceCents > 0 ? (
          <Button
            variant="tinted"
            size="small"
            label={t('receiveMonth')}
            aria-label={t('receiveMonthOf', { name })}
            loading={isPaying}
            onPress={onPay}
          />
        ) : (
          gameCount > 0 && <Badge icon="checkmark-circle" label={t('monthPaid')} />
        )}
      </Row>
    </Card>
  );
}
