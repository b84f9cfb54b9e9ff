import { useMemo } from 'react';

import type { Booking } from '@/api/types';
import { useToday } from '@/features/calendar/useToday';
import { useCachedSchedules } from '@/sync';
import { addDays, listDates } from '@/utils/time';

const DAY_COUNT = 35;

/** The cached bookings from today's business date onwards. */
export function useUpcomingBookings(): Booking[] {
  const today = useToday();
  const dates = useMemo(() => listDates(today, addDays(today, DAY_COUNT)), [today]);
  const schedules = useCachedSchedules(dates);
  return useMemo(() => schedules.flatMap((schedule) => schedule?.bookings ?? []), [schedules]);
}
