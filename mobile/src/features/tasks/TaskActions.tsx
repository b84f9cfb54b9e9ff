import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { Button, Row } from '@/components';
import { BookingActionButton } from '@/features/bookings/BookingActionButton';
import { useOpenBooking } from '@/features/bookings/useBooking';
import { useBookingActions } from '@/features/bookings/useBookingActions';
import { getBalanceCents } from '@/features/payments/balance';
import { usePaymentMethod } from '@/features/payments/usePaymentMethod';

import type { TaskType } from './taskRows';

interface TaskActionsProps {
  type: TaskType;
  booking: Booking;
  onDone: (booking: Booking) => void;
  /** Absent when the customer was deleted. */
  onMessage?: () => void;
}

export function TaskActions({ type, booking, onDone, onMessage }: TaskActionsProps): ReactElement {
  const { t } = useTranslation(['tasks', 'bookings']);
  const [paymentMethod] = usePaymentMethod();
  const openBooking = useOpenBooking();
  const actions = useBookingActions(booking, paymentMethod, () => onDone(booking));
  const neutral = { size: 'small', variant: 'neutral', style: styles.button } as const;
  const tinted = { ...neutral, variant: 'tinted' } as const;
  const primary = { size: 'small', style: styles.primaryButton, actions } as const;
  const completeLabel = t('bookings:actions.complete');

  switch (type) {
    case 'confirm':
      return (
        <Row wrap>
          <Button
            {...neutral}
            label={t('actions.cancel')}
            onPress={() => openBooking(booking, '/bookings/[id]/cancel')}
          />
          {onMessage && <Button {...tinted} label={t('actions.message')} onPress={onMessage} />}
          <BookingActionButton {...primary} action="confirm" label={t('actions.confirm')} />
        </Row>
      );
    case 'complete':
      return (
        <Row wrap>
          <BookingActionButton
            {...neutral}
            actions={actions}
            action="markNoShow"
            label={t('actions.markNoShow')}
          />
          {getBalanceCents(booking) > 0 ? (
            <>
              <BookingActionButton
                {...tinted}
                actions={actions}
                action="complete"
                label={completeLabel}
              />
              <BookingActionButton
                {...primary}
                action="completeAndCollect"
                label={t('bookings:actions.completeAndCollect')}
              />
            </>
          ) : (
            <BookingActionButton {...primary} action="complete" label={completeLabel} />
          )}
        </Row>
      );
    case 'collect':
      return (
        <Row wrap>
          <Button
            {...neutral}
            label={t('actions.collectPart')}
            onPress={() => openBooking(booking, '/bookings/[id]/payment')}
          />
          {onMessage && <Button {...tinted} label={t('actions.remind')} onPress={onMessage} />}
          <BookingActionButton {...primary} action="markPaid" label={t('actions.collect')} />
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  primaryButton: { flexGrow: 4 },
});
