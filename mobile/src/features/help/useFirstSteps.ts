import type { Href } from 'expo-router';

import { useCustomers, useFacilityConfig } from '@/sync';

export interface FirstStep {
  id: 'facility' | 'court' | 'prices' | 'booking';
  href: Href;
  isDone: boolean;
}

/** Returns a new owner's first steps in order, each marked from the facility's cached data. */
export function useFirstSteps(): FirstStep[] {
  const { courts, priceIntervals } = useFacilityConfig();
  const customers = useCustomers();
  return [
    { id: 'facility', href: '/settings/facility', isDone: true },
    { id: 'court', href: '/courts', isDone: courts.some((court) => court.active) },
    { id: 'prices', href: '/prices', isDone: priceIntervals.length > 0 },
    {
      id: 'booking',
      href: '/bookings/new',
      isDone: customers.some((customer) => customer.bookingCount > 0),
    },
  ];
}
