import type { Href } from 'expo-router';

import { useUpcomingBookings } from '@/features/notifications/useUpcomingBookings';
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
  // `bookingCount` leaves out the future games of a series.
  const hasUpcomingBooking = useUpcomingBookings().length > 0;
  return [
    { id: 'facility', href: '/settings/facility', isDone: true },
    { id: 'court', href: '/courts', isDone: courts.some((court) => court.active) },
    { id: 'prices', href: '/prices', isDone: priceIntervals.length > 0 },
    {
      id: 'booking',
      href: '/bookings/new',
      isDone: hasUpcomingBooking || customers.some((customer) => customer.bookingCount > 0),
    },
  ];
}
