import { buildBooking, buildCustomer, TODAY } from '@test/builders';

import type { Booking, Customer } from '@/api/types';

import { findLikelyCustomers } from './likelyCustomers';

const slot = {
  date: TODAY,
  start: Date.parse(`${TODAY}T19:00:00-03:00`),
  durationMinutes: 60,
  courtId: 'court-1',
  sport: 'beach_tennis',
};
const frequentCustomer = buildCustomer({ id: 'frequent', bookingCount: 50 });

function findLikelyIds(customers: Customer[], weekdayBookings: Booking[] = []) {
  const query = { customers, slot, timezone: 'America/Sao_Paulo', today: TODAY, weekdayBookings };
  return findLikelyCustomers(query).map(({ customer }) => customer.id);
}

describe('findLikelyCustomers', () => {
  it('puts first whoever played at this time last week', () => {
    const booking = buildBooking({
      customerId: 'weekly',
      businessDate: '2027-01-06',
      startsAt: '2027-01-06T19:30:00-03:00',
    });
    const customers = [frequentCustomer, buildCustomer({ id: 'weekly', bookingCount: 1 })];

    expect(findLikelyIds(customers, [booking])).toEqual(['weekly', 'frequent']);
  });

  it('prefers a recent player to a frequent one who stopped coming', () => {
    const recent = buildCustomer({ id: 'recent', bookingCount: 2, lastVisitDate: '2027-01-02' });

    expect(findLikelyIds([frequentCustomer, recent])).toEqual(['recent', 'frequent']);
  });

  it('leaves out whoever already has a booking on the date', () => {
    expect(findLikelyIds([frequentCustomer], [buildBooking({ customerId: 'frequent' })])).toEqual(
      [],
    );
  });
});
