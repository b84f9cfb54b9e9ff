import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Booking } from '@/api/types';
import { Button, Column, Row, Text } from '@/components';
import { getBalanceCents } from '@/features/payments/balance';
import { useNow } from '@/services';

import { BookingActionButton } from './BookingActionButton';
import { canChangeStatus, hasStarted, isAwaitingOutcome } from './bookingRules';
import type { BookingActions } from './useBookingActions';

interface BookingStatusActionsProps {
  booking: Booking;
  actions: BookingActions;
  style: ViewStyle;
}

/** The status changes of a pending or confirmed booking. */
export function BookingStatusActions({
  booking,
  actions,
  style,
}: BookingStatusActionsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const now = useNow();
  const isStarted = hasStarted(booking, now);
  const canCollect = isStarted && getBalanceCents(booking) > 0;

  return (
    <Column gap="sm" style={style}>
      {isAwaitingOutcome(booking, now) && (
        <Text variant="bodyStrong" align="center">
          {t('detail.outcomeQuestion')}
        </Text>
      )}
      {canChangeStatus(booking, 'confirmed') && (
        <BookingActionButton
          action="confirm"
          actions={actions}
          icon="checkmark"
          label={t('actions.confirm')}
        />
      )}
      {canChangeStatus(booking, 'completed') && (
        <Row>
          <BookingActionButton
            action="complete"
            actions={actions}
            variant={isStarted && !canCollect ? 'primary' : 'tinted'}
            icon={canCollect ? undefined : 'checkmark-done'}
            label={t('actions.complete')}
            style={styles.button}
          />
          {canCollect && (
            <BookingActionButton
              action="completeAndCollect"
              actions={actions}
              label={t('actions.completeAndCollect')}
              style={styles.button}
            />
          )}
        </Row>
      )}
      <Row>
        <BookingActionButton
          action="markNoShow"
          actions={actions}
          variant="neutral"
          label={t('actions.markNoShow')}
          style={styles.button}
        />
        <Button
          variant="danger"
          label={t('actions.cancel')}
          style={styles.button}
          onPress={() =>
            router.push({ pathname: '/bookings/[id]/cancel', params: { id: booking.id } })
          }
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
