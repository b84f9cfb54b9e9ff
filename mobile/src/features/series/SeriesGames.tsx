import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema, Booking } from '@/api/types';
import { Badge, Card, Column, ListGroup, ListRow, Text } from '@/components';
import { getStatusLabel } from '@/features/bookings/bookingStatus';
import { getBalanceCents } from '@/features/payments/balance';
import { useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatTimeRange, formatWeekdayDate, getMonthStart, type LocalDate } from '@/utils/time';

interface SeriesGamesProps {
  detail: ApiSchema<'SeriesDetail'>;
  month: LocalDate;
}

/** The games and skipped dates of one month, with the month's total. */
export function SeriesGames({ detail, month }: SeriesGamesProps): ReactElement {
  const { t } = useTranslation('series');
  const rows: { date: LocalDate; booking?: Booking }[] = [
    ...detail.bookings.map((booking) => ({ date: booking.businessDate, booking })),
    ...detail.series.skippedDates
      .filter((date) => getMonthStart(date) === month)
      .map((date) => ({ date })),
  ].sort((first, second) => first.date.localeCompare(second.date));

  if (rows.length === 0) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {t('detail.noGames')}
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {rows.map(({ date, booking }) =>
        booking ? (
          <GameRow key={booking.id} booking={booking} />
        ) : (
          <ListRow
            key={date}
            title={formatWeekdayDate(date, 'short')}
            subtitle={t('detail.skippedHint')}
            trailing={<Badge tone="neutral" label={t('detail.skipped')} />}
          />
        ),
      )}
      <ListRow
        strong
        title={t('list.monthTotal')}
        subtitle={t('gameCount', { count: detail.gameCount })}
        trailing={
          <Text variant="heading" tabular>
            {formatMoney(detail.totalCents)}
          </Text>
        }
      />
    </ListGroup>
  );
}

function GameRow({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('series');
  const { timezone } = useFacilityConfig().facility;
  const timeRange = formatTimeRange(booking.startsAt, booking.endsAt, timezone);
  const isCancelled = booking.status === 'cancelled';

  return (
    <ListRow
      title={formatWeekdayDate(booking.businessDate, 'short')}
      subtitle={
        booking.status === 'confirmed'
          ? timeRange
          : `${timeRange} · ${getStatusLabel(booking.status)}`
      }
      onPress={() => router.push(`/bookings/${booking.id}`)}
      trailing={
        !isCancelled && (
          <Column gap="none">
            <Text variant="label" align="right" tabular>
              {formatMoney(booking.priceCents)}
            </Text>
            {booking.paidCents > 0 && (
              <Text
                variant="caption"
                weight="semibold"
                align="right"
                tone={booking.paid ? 'success' : 'warning'}
              >
                {booking.paid
                  ? t('detail.paid')
                  : t('owes', { amount: formatMoney(getBalanceCents(booking)) })}
              </Text>
            )}
          </Column>
        )
      }
    />
  );
}
