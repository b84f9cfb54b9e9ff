import { useMemo } from 'react';

import type { Booking } from '@/api/types';
import { useNow } from '@/services';
import { useCachedSchedules, useFacilityConfig } from '@/sync';
import { getBusinessDate } from '@/utils/openingHours';
import { addDays, listDates } from '@/utils/time';

const DAY_COUNT = 35;

/** The cached bookings from today's business date onwards. */
export function useUpcomingBookings(): Booking[] {
  const today = getBusinessDate(useFacilityConfig().facility, useNow());
  const dates = useMemo(() => listDates(today, addDays(today, DAY_COUNT)), [today]);
  const schedules = useCachedSchedules(dates);
  return useMemo(() => schedules.flatMap((schedule) => schedule?.bookings ?? []), [schedules]);
}
