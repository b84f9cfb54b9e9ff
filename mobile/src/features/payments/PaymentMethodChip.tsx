import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionSheet, useDisclosure } from '@/components';

import { getPaymentMethodLabel, PAYMENT_METHOD_OPTIONS } from './paymentMethods';
import { usePaymentMethod } from './usePaymentMethod';

/** Shows and changes the method that one-tap payments record. */
export function PaymentMethodChip({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation('payments');
  const [method, setMethod] = usePaymentMethod();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={t(compact ? 'methodValue' : 'receiveWith', {
          method: getPaymentMethodLabel(method),
        })}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('method')}
        options={PAYMENT_METHOD_OPTIONS}
        value={method}
        onSelect={setMethod}
      />
    </>
  );
}
