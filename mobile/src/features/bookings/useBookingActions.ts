import { useState } from 'react';

import { useApi } from '@/api';
import type { Booking, PaymentMethod } from '@/api/types';
import { useConfirm, useToast } from '@/components';
import { getBalanceCents } from '@/features/payments/balance';
import { describeReceipt } from '@/features/payments/paymentMethods';
import { useRemovePayment } from '@/features/payments/useRemovePayment';
import { t } from '@/i18n';
import { useServices } from '@/services';
import { useWrite } from '@/sync';
import { formatMoney } from '@/utils/money';

import { hasStarted } from './bookingRules';
import { type BookingChanges, useBookingErrorMessage, useUpdateBooking } from './useBookingWrite';

export type BookingAction =
  'confirm' | 'complete' | 'completeAndCollect' | 'markNoShow' | 'markPaid' | 'refund' | 'delete';

export interface BookingActions {
  runningAction: BookingAction | null;
  runAction: (action: BookingAction) => Promise<void>;
}

type Dialog = Parameters<ReturnType<typeof useConfirm>>[0];

interface ActionDefinition {
  dialog?: Dialog;
  /** Absent for `delete`, which is not an update. */
  changes?: BookingChanges;
  successMessage: string;
}

function defineActions(
  booking: Booking,
  paymentMethod: PaymentMethod,
  isEarly: boolean,
): Record<BookingAction, ActionDefinition> {
  const receipt = describeReceipt(getBalanceCents(booking), paymentMethod);
  const earlyPrefix = isEarly ? `${t('bookings:dialogs.notStarted')} ` : '';
  const completionDialog = isEarly
    ? {
        title: t('bookings:dialogs.completeTitle'),
        message: earlyPrefix + t('bookings:dialogs.completeMessage'),
        confirmLabel: t('bookings:actions.complete'),
      }
    : undefined;

  return {
    confirm: { changes: { status: 'confirmed' }, successMessage: t('bookings:feedback.confirmed') },
    complete: {
      dialog: completionDialog,
      changes: { status: 'completed' },
      successMessage: t('bookings:feedback.completed'),
    },
    completeAndCollect: {
      dialog: completionDialog,
      changes: { status: 'completed', paid: true, paymentMethod },
      successMessage: t('bookings:feedback.completedAndPaid', { payment: receipt }),
    },
    markNoShow: {
      dialog: {
        title: t('bookings:dialogs.noShowTitle'),
        message: earlyPrefix + t('bookings:dialogs.noShowMessage'),
        confirmLabel: t('bookings:actions.markNoShow'),
        destructive: true,
      },
      changes: { status: 'no_show' },
      successMessage: t('bookings:feedback.noShow'),
    },
    markPaid: { changes: { paid: true, paymentMethod }, successMessage: receipt },
    refund: {
      dialog: {
        title: t('payments:dialogs.refundTitle', { amount: formatMoney(booking.paidCents) }),
        message: t('payments:dialogs.refundMessage'),
        confirmLabel: t('payments:refund'),
      },
      changes: { depositOutcome: 'refunded' },
      successMessage: t('payments:feedback.refunded'),
    },
    delete: {
      dialog: {
        title: t('bookings:dialogs.deleteTitle'),
        message: t('bookings:dialogs.deleteMessage'),
        confirmLabel: t('common:delete'),
        destructive: true,
      },
      successMessage: t('bookings:feedback.deleted'),
    },
  };
}

/** Runs the one-tap actions of `booking`, each with its confirmation, haptic and toast. */
export function useBookingActions(
  booking: Booking,
  paymentMethod: PaymentMethod,
  onSuccess?: (action: BookingAction) => void,
): BookingActions {
  const api = useApi();
  const { clock, haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const getBookingErrorMessage = useBookingErrorMessage();
  const removePayment = useRemovePayment();
  const updateBooking = useUpdateBooking();
  const deleteBooking = useWrite({
    mutationFn: (id: string) => api.delete('/bookings/{id}', { path: { id } }),
    getChanges: (_, id) => ({ deletions: [{ type: 'booking', id }] }),
  });
  // Keyed by booking, because a virtualized list reuses this state for other rows.
  const [runningActions, setRunningActions] = useState<Record<string, BookingAction | null>>({});
  const runningAction = runningActions[booking.id] ?? null;

  async function runAction(action: BookingAction): Promise<void> {
    const isEarly = !hasStarted(booking, clock.now());
    const definition = defineActions(booking, paymentMethod, isEarly)[action];
    const { dialog, changes, successMessage } = definition;
    if (runningAction || (dialog && !(await confirm(dialog)))) return;

    setRunningActions((current) => ({ ...current, [booking.id]: action }));
    try {
      const detail = changes
        ? await updateBooking.mutateAsync({ booking, changes })
        : await deleteBooking.mutateAsync(booking.id);
      const payment = action === 'markPaid' ? detail?.payments.at(-1) : undefined;
      haptics.notifySuccess();
      showToast({
        message: successMessage,
        action: payment && { label: t('common:undo'), onPress: () => removePayment(payment.id) },
      });
      onSuccess?.(action);
    } catch (error) {
      showToast({ message: await getBookingErrorMessage(error, booking), tone: 'error' });
    }
    setRunningActions((current) => ({ ...current, [booking.id]: null }));
  }

  return { runningAction, runAction };
}
