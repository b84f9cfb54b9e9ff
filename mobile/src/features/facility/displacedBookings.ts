import type { ApiClient } from '@/api';
import type { Booking } from '@/api/types';
import { isActiveBooking } from '@/features/bookings/bookingRules';
import { containsInterval, toInterval } from '@/utils/interval';
import { getBusinessDate, getOpenInterval, type FacilityHours } from '@/utils/openingHours';
import { MAX_DAYS_AHEAD } from '@/utils/slots';
import { addDays, toEpochMs, type LocalDate } from '@/utils/time';

/** The longest range that `GET /schedule` accepts. */
const MAX_SCHEDULE_DAYS = 62;

function isInsideHours(booking: Booking, hours: FacilityHours): boolean {
  const openInterval = getOpenInterval(hours, getBusinessDate(hours, booking.startsAt));
  return openInterval !== null && containsInterval(openInterval, toInterval(booking));
}

/** Returns the upcoming bookings that fit `currentHours` but not `nextHours`, earliest first. */
export function findDisplacedBookings(
  bookings: readonly Booking[],
  currentHours: FacilityHours,
  nextHours: FacilityHours,
  now: Date,
): Booking[] {
  return bookings
    .filter(isActiveBooking)
    .filter((booking) => toEpochMs(booking.endsAt) > now.getTime())
    .filter((booking) => isInsideHours(booking, currentHours) && !isInsideHours(booking, nextHours))
    .sort((first, second) => toEpochMs(first.startsAt) - toEpochMs(second.startsAt));
}

/** Fetches the bookings from `today` to the booking limit. The cache holds only the next weeks. */
export async function fetchUpcomingBookings(api: ApiClient, today: LocalDate): Promise<Booking[]> {
  const requestCount = Math.ceil((MAX_DAYS_AHEAD + 1) / MAX_SCHEDULE_DAYS);
  const schedules = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => {
      const from = addDays(today, index * MAX_SCHEDULE_DAYS);
      return api.get('/schedule', { query: { from, to: addDays(from, MAX_SCHEDULE_DAYS - 1) } });
    }),
  );
  return schedules.flatMap((schedule) => schedule.bookings);
}
