import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useToday } from '@/features/calendar/useToday';

import { type CustomerIncidents, hasCustomerWarning } from './warningRule';

export function CustomerWarning({
  customer,
}: {
  customer: CustomerIncidents;
}): ReactElement | null {
  const { t } = useTranslation('customers');
  const today = useToday();
  return hasCustomerWarning(customer, today) ? (
    <Banner variant="compact" message={t('warning')} />
  ) : null;
}
