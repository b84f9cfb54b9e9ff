import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/types';
import { Banner } from '@/components';
import { useCustomers } from '@/sync';
import { normalizePhone } from '@/utils/phone';

const MAX_NOTICE_COUNT = 3;

interface SamePhoneNoticeProps {
  phoneText: string;
  excludedCustomerId?: string;
  actionLabel: string;
  onSelect: (customer: Customer) => void;
}

/** Offers the customers who already have the typed number. Saving another with it stays allowed. */
export function SamePhoneNotice({
  phoneText,
  excludedCustomerId,
  actionLabel,
  onSelect,
}: SamePhoneNoticeProps): ReactElement {
  const { t } = useTranslation('customers');
  const customers = useCustomers();
  const matches = useMemo(() => {
    const { phone } = normalizePhone(phoneText);
    return customers
      .filter((customer) => customer.phone === phone && customer.id !== excludedCustomerId)
      .slice(0, MAX_NOTICE_COUNT);
  }, [customers, excludedCustomerId, phoneText]);

  return (
    <>
      {matches.map((customer) => (
        <Banner
          key={customer.id}
          tone="info"
          title={t('form.samePhoneTitle')}
          message={t('form.samePhoneMessage', { name: customer.name })}
          action={{ label: actionLabel, onPress: () => onSelect(customer) }}
        />
      ))}
    </>
  );
}
