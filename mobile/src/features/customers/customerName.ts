import { t } from '@/i18n';

/** A deleted customer leaves the cache, so `customer` is undefined for their past bookings. */
export function getCustomerName(customer: { name: string } | undefined): string {
  return customer?.name ?? t('customers:removedName');
}
