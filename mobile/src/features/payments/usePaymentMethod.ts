import type { PaymentMethod } from '@/api/types';
import { usePreference } from '@/sync';

/** The method that one-tap payments record. `PaymentMethodChip` shows it beside those buttons. */
export function usePaymentMethod(): [PaymentMethod, (method: PaymentMethod) => void] {
  return usePreference<PaymentMethod>('paymentMethod', 'pix');
}
