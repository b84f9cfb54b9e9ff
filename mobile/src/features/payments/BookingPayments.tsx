import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Icon, Row, Text } from '@/components';
import { colors } from '@/constants/theme';
import { BookingActionButton } from '@/features/bookings/BookingActionButton';
import { isActiveBooking } from '@/features/bookings/bookingRules';
import type { LoadedBooking } from '@/features/bookings/useBooking';
import type { BookingActions } from '@/features/bookings/useBookingActions';
import { formatMoney } from '@/utils/money';

import { getBalanceCents } from './balance';
import { PaymentMethodChip } from './PaymentMethodChip';
import { PaymentRow } from './PaymentRow';
import { getPaymentSummary } from './paymentSummary';

interface BookingPaymentsProps {
  booking: LoadedBooking;
  actions: BookingActions;
}

/** A booking's balance, the ways to receive it, and the payments recorded so far. */
export function BookingPayments({ booking, actions }: BookingPaymentsProps): ReactElement {
  const { t } = useTranslation('payments');
  const { amountCents, caption } = getPaymentSummary(booking);
  const hasBalance = getBalanceCents(booking) > 0;
  const isCancelled = booking.status === 'cancelled';
  const isDeposit = isActiveBooking(booking) && booking.paidCents === 0;

  return (
    <>
      <Row justify="space-between" wrap>
        <Column gap="none" style={styles.amount}>
          <Text
            variant="heading"
            tabular
            style={isCancelled && booking.paidCents === 0 && styles.waived}
          >
            {formatMoney(amountCents)}
          </Text>
          <Text variant="secondary">{caption}</Text>
        </Column>
        {hasBalance && (
          <BookingActionButton
            action="markPaid"
            actions={actions}
            variant="tinted"
            size="small"
            label={t('markPaid')}
            style={styles.action}
          />
        )}
        {!hasBalance && !isCancelled && <Icon name="checkmark-circle" size={28} color="primary" />}
        {isCancelled && booking.paidCents > 0 && (
          <BookingActionButton
            action="refund"
            actions={actions}
            variant="neutral"
            size="small"
            label={t('refund')}
            style={styles.action}
          />
        )}
      </Row>
      {hasBalance && (
        <Row justify="space-between" wrap>
          <PaymentMethodChip compact />
          <Button
            variant="text"
            size="small"
            label={isDeposit ? t('addDeposit') : t('addPartial')}
            onPress={() =>
              router.push({ pathname: '/bookings/[id]/payment', params: { id: booking.id } })
            }
          />
        </Row>
      )}
      {booking.payments?.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The amount takes the spare width; a button that wraps to its own line fills it.
  amount: { flexGrow: 100 },
  action: { flexGrow: 1 },
  waived: { color: colors.textSecondary, textDecorationLine: 'line-through' },
});
