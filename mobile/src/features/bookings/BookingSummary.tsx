import type { ReactElement, ReactNode } from 'react';

import type { Booking } from '@/api/types';
import { Card } from '@/components';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatWeekdayDateTime } from '@/utils/time';

import { useCourtName } from './useCourtName';

interface BookingSummaryProps {
  booking: Booking;
  children?: ReactNode;
}

/** Identifies the booking that a form is about. */
export function BookingSummary({ booking, children }: BookingSummaryProps): ReactElement {
  const { timezone } = useFacilityConfig().facility;
  const customer = useCustomer(booking.customerId);
  const courtName = useCourtName()(booking.courtId);
  return (
    <Card>
      <CustomerIdentity
        customer={customer}
        subtitle={`${formatWeekdayDateTime(booking.startsAt, timezone)} · ${courtName}`}
      />
      {children}
    </Card>
  );
}
