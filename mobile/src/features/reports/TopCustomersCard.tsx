import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import { Avatar, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomer } from '@/sync';
import { formatMoney } from '@/utils/money';

import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import { formatBookingCount } from './reportFormats';

type CustomerFigures = ApiSchema<'CustomerFigures'>;

export function TopCustomersCard({
  customers,
}: {
  customers: CustomerFigures[];
}): ReactElement | null {
  const { t } = useTranslation('reports');
  if (customers.length === 0) return null;
  return (
    <ReportCard title={t('customers.title')} explanation={t('customers.explanation')}>
      {customers.map((figures) => (
        <CustomerRow key={figures.customerId} {...figures} />
      ))}
    </ReportCard>
  );
}

function CustomerRow({ customerId, revenueCents, bookingCount }: CustomerFigures): ReactElement {
  const customer = useCustomer(customerId);
  const name = getCustomerName(customer);
  const row = (
    <FigureRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      detail={formatBookingCount(bookingCount)}
      value={formatMoney(revenueCents)}
    />
  );
  if (!customer) return row;
  return (
    <Touchable hitSlop={spacing.md / 2} onPress={() => router.push(`/customers/${customerId}`)}>
      {row}
    </Touchable>
  );
}
