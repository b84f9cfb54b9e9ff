import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '@/api/types';
import { OptionSheet } from '@/components';
import { formatMoney } from '@/utils/money';

import { PAYMENT_METHOD_OPTIONS } from './paymentMethods';

interface PaymentMethodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  amountCents: number;
  onSelect: (method: PaymentMethod) => void;
}

/** Asks how `amountCents` was received. */
export function PaymentMethodSheet({
  amountCents,
  ...sheetProps
}: PaymentMethodSheetProps): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <OptionSheet
      {...sheetProps}
      title={t('receiveAmount', { amount: formatMoney(amountCents) })}
      options={PAYMENT_METHOD_OPTIONS}
    />
  );
}
