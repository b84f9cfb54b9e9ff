import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateCustomerRequest } from '@/api/types';
import { Button, Card, Section } from '@/components';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { CustomerWarning } from '@/features/customers/CustomerWarning';
import { useCustomer } from '@/sync';

interface CustomerCardProps {
  customerId: string;
  newCustomer: CreateCustomerRequest | null;
  onChange: () => void;
}

export function CustomerCard({
  customerId,
  newCustomer,
  onChange,
}: CustomerCardProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const customer = useCustomer(customerId);
  const identity = customer ?? newCustomer;

  return (
    <Section title={t('customer.title')}>
      <Card>
        <CustomerIdentity
          customer={identity ? { name: identity.name, phone: identity.phone } : undefined}
          nameLineCount={2}
          trailing={
            <Button
              variant="text"
              size="small"
              label={t('customer.change')}
              aria-label={t('customer.changeLabel')}
              onPress={onChange}
            />
          }
        />
        {customer && <CustomerWarning customer={customer} />}
      </Card>
    </Section>
  );
}
