import type { PaymentMethod } from '@/api/types';
import type { IconName } from '@/components';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

export const PAYMENT_METHODS = ['pix', 'cash', 'card', 'other'] as const satisfies PaymentMethod[];

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  pix: 'qr-code-outline',
  cash: 'cash-outline',
  card: 'card-outline',
  other: 'wallet-outline',
};

export function getPaymentMethodLabel(method: PaymentMethod): string {
  return t(`payments:methods.${method}`);
}

export const PAYMENT_METHOD_OPTIONS = PAYMENT_METHODS.map((method) => ({
  value: method,
  label: getPaymentMethodLabel(method),
  icon: PAYMENT_METHOD_ICONS[method],
}));

/** The success message for `amountCents` received by `method`. */
export function describeReceipt(amountCents: number, method: PaymentMethod): string {
  return t('payments:feedback.recorded', {
    amount: formatMoney(amountCents),
    method: getPaymentMethodLabel(method),
  });
}
