import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { Card, Column, Text, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { useOpenBooking } from '@/features/bookings/useBooking';
import { useCourtName } from '@/features/bookings/useCourtName';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { getCustomerName } from '@/features/customers/customerName';
import { CustomerWarning } from '@/features/customers/CustomerWarning';
import { getBalanceCents } from '@/features/payments/balance';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatTimeRange } from '@/utils/time';

import { TaskActions } from './TaskActions';
import type { TaskType } from './taskRows';

function TaskAmount({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('tasks');
  const balanceCents = getBalanceCents(booking);
  const price = formatMoney(booking.priceCents);
  return (
    <Column gap="none">
      <Text variant="bodyStrong" align="right" tabular>
        {balanceCents > 0 ? formatMoney(balanceCents) : price}
      </Text>
      {booking.paidCents > 0 && (
        <Text variant="caption" align="right">
          {balanceCents > 0 ? t('partialBalance', { price }) : t('paid')}
        </Text>
      )}
    </Column>
  );
}

interface TaskCardProps {
  type: TaskType;
  booking: Booking;
  onDone: (booking: Booking) => void;
  onMessage: (booking: Booking) => void;
}

export function TaskCard({ type, booking, onDone, onMessage }: TaskCardProps): ReactElement {
  const { timezone } = useFacilityConfig().facility;
  const customer = useCustomer(booking.customerId);
  const courtName = useCourtName()(booking.courtId);
  const openBooking = useOpenBooking();
  const slot = `${formatTimeRange(booking.startsAt, booking.endsAt, timezone)} · ${courtName}`;

  return (
    <Card aria-label={`${getCustomerName(customer)}, ${slot}`} style={styles.card}>
      <Touchable onPress={() => openBooking(booking)}>
        <CustomerIdentity
          customer={customer}
          subtitle={slot}
          trailing={<TaskAmount booking={booking} />}
        />
      </Touchable>
      {type === 'confirm' && customer && <CustomerWarning customer={customer} />}
      <TaskActions
        type={type}
        booking={booking}
        onDone={onDone}
        onMessage={customer && (() => onMessage(booking))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: spacing.md },
});
