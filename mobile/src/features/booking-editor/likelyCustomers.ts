import type { Booking, Customer } from '@/api/types';
import { countDaysBetween, getMinuteOfDay, type LocalDate } from '@/utils/time';

import type { BookingSlot } from './bookingForm';

const SUGGESTION_COUNT = 5;
const SAME_TIME_TOLERANCE_MINUTES = 60;
const RECENT_DAY_COUNT = 30;

export interface LikelyCustomer {
  customer: Customer;
  playsAtThisTime: boolean;
}

interface LikelyCustomerQuery {
  customers: readonly Customer[];
  slot: BookingSlot;
  timezone: string;
  today: LocalDate;
  /** The bookings of the slot's date and of the same weekday in nearby weeks. */
  weekdayBookings: readonly Booking[];
}

/**
 * Ranks first the customers who play at this time on this weekday, then recent players of this
 * sport, then the most frequent. Whoever already has a booking on the date is left out.
 */
export function findLikelyCustomers(query: LikelyCustomerQuery): LikelyCustomer[] {
  const { slot, timezone, today } = query;
  const slotMinute = slot.start === null ? null : getMinuteOfDay(slot.start, timezone);
  const bookedIds = new Set<string>();
  const sameTimeIds = new Set<string>();
  for (const { businessDate, customerId, startsAt, status } of query.weekdayBookings) {
    if (status === 'cancelled') continue;
    if (businessDate === slot.date) bookedIds.add(customerId);
    else if (
      slotMinute !== null &&
      Math.abs(getMinuteOfDay(startsAt, timezone) - slotMinute) <= SAME_TIME_TOLERANCE_MINUTES
    ) {
      sameTimeIds.add(customerId);
    }
  }

  const isRecent = ({ lastVisitDate }: Customer): boolean =>
    lastVisitDate !== null && countDaysBetween(lastVisitDate, today) <= RECENT_DAY_COUNT;
  const getRank = (customer: Customer): number =>
    4 * Number(sameTimeIds.has(customer.id)) +
    2 * Number(isRecent(customer)) +
    Number(customer.preferredSports.includes(slot.sport));

  return query.customers
    .filter(
      ({ id, bookingCount }) => !bookedIds.has(id) && (bookingCount > 0 || sameTimeIds.has(id)),
    )
    .map((customer) => ({ customer, rank: getRank(customer) }))
    .sort(
      (first, second) =>
        second.rank - first.rank || second.customer.bookingCount - first.customer.bookingCount,
    )
    .slice(0, SUGGESTION_COUNT)
    .map(({ customer }) => ({ customer, playsAtThisTime: sameTimeIds.has(customer.id) }));
}
