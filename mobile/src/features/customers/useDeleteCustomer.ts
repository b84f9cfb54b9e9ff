import { useState } from 'react';

import { getErrorMessage, useApi } from '@/api';
import type { Customer } from '@/api/types';
import { useConfirm, useGoBack, useToast } from '@/components';
import { t } from '@/i18n';
import { useWrite } from '@/sync';
import { formatMoney } from '@/utils/money';

function describeDeletion(upcomingBookingCount: number, balanceCents: number): string {
  return [
    upcomingBookingCount > 0 && t('customers:deletion.upcoming', { count: upcomingBookingCount }),
    balanceCents > 0 && t('customers:deletion.balance', { amount: formatMoney(balanceCents) }),
    t('customers:deletion.message'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Asks for confirmation with the current count of future bookings, deletes, and leaves the screen. */
export function useDeleteCustomer({ id, name }: Customer): {
  deleteCustomer: () => Promise<void>;
  isDeleting: boolean;
} {
  const api = useApi();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const { mutateAsync } = useWrite({
    mutationFn: () => api.delete('/customers/{id}', { path: { id } }),
    getChanges: () => ({ deletions: [{ type: 'customer', id }] }),
  });

  async function deleteCustomer(): Promise<void> {
    setIsDeleting(true);
    try {
      const totals = await api.get('/customers/{id}/bookings', { path: { id } });
      const isConfirmed = await confirm({
        title: t('customers:deletion.title', { name }),
        message: describeDeletion(totals.upcomingBookingCount, totals.balanceCents),
        confirmLabel: t('common:delete'),
        destructive: true,
      });
      if (isConfirmed) {
        await mutateAsync(undefined);
        showToast({ message: t('customers:deletion.done') });
        goBack();
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
    setIsDeleting(false);
  }

  return { deleteCustomer, isDeleting };
}
