import { getErrorMessage, useApi } from '@/api';
import { useToast } from '@/components';
import { t } from '@/i18n';
import { useWrite } from '@/sync';

/** Returns a function that removes a payment and reports the outcome in a toast. */
export function useRemovePayment(): (paymentId: string) => Promise<void> {
  const api = useApi();
  const showToast = useToast();
  const { mutateAsync } = useWrite({
    mutationFn: (id: string) => api.delete('/payments/{id}', { path: { id } }),
  });

  return async (paymentId) => {
    try {
      await mutateAsync(paymentId);
      showToast({ message: t('payments:feedback.removed') });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  };
}
