import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Column, ListRow, Text } from '@/components';
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge';
import { useOpenBooking } from '@/features/bookings/useBooking';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getBalanceCents } from '@/features/payments/balance';
import { useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatTimeRange, formatWeekdayDate, toLocalDate } from '@/utils/time';

export function CustomerBookingRow({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('customers');
  const { timezone } = useFacilityConfig().facility;
  const courtName = useCourtName()(booking.courtId);
  const openBooking = useOpenBooking();
  const dueCents = booking.status === 'completed' ? getBalanceCents(booking) : 0;

  return (
    <ListRow
      chevron={false}
      title={formatWeekdayDate(toLocalDate(booking.startsAt, timezone), 'short')}
      subtitle={`${formatTimeRange(booking.startsAt, booking.endsAt, timezone)} · ${courtName}`}
      trailing={
        <Column gap="xs" style={{ alignItems: 'flex-end' }}>
          <BookingStatusBadge status={booking.status} />
          {dueCents > 0 ? (
            <Text variant="caption" weight="semibold" tone="warning" tabular>
              {t('detail.balanceDue', { amount: formatMoney(dueCents) })}
            </Text>
          ) : (
            <Text variant="caption" tabular>
              {booking.lateCancel ? t('detail.lateCancel') : formatMoney(booking.priceCents)}
            </Text>
          )}
        </Column>
      }
      onPress={() => openBooking(booking)}
    />
  );
}
