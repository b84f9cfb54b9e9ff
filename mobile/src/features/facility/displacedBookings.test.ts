import { buildBooking, buildFacility, NOW } from '@test/builders';

import { findDisplacedBookings } from './displacedBookings';

function buildWednesdayHours(open: string, close: string) {
  return buildFacility({ openingHours: [{ weekday: 3, open, close }] });
}

const currentHours = buildWednesdayHours('08:00', '02:00');
const now = new Date(NOW);
const eveningBooking = buildBooking();

describe('findDisplacedBookings', () => {
  it('finds a booking that ends after the new closing time', () => {
    expect(
      findDisplacedBookings(
        [eveningBooking],
        currentHours,
        buildWednesdayHours('08:00', '19:30'),
        now,
      ),
    ).toEqual([eveningBooking]);
  });

  it('keeps a booking that ends at the new closing time', () => {
    expect(
      findDisplacedBookings(
        [eveningBooking],
        currentHours,
        buildWednesdayHours('08:00', '20:00'),
        now,
      ),
    ).toEqual([]);
  });

  it('finds a booking after midnight when the day now ends at midnight', () => {
    const booking = buildBooking({
      startsAt: '2027-01-14T00:00:00-03:00',
      endsAt: '2027-01-14T01:00:00-03:00',
    });

    expect(
      findDisplacedBookings([booking], currentHours, buildWednesdayHours('08:00', '00:00'), now),
    ).toEqual([booking]);
  });

  it('leaves out cancelled bookings', () => {
    const booking = buildBooking({ status: 'cancelled' });

    expect(
      findDisplacedBookings([booking], currentHours, buildWednesdayHours('08:00', '12:00'), now),
    ).toEqual([]);
  });

  it('leaves out bookings that have ended', () => {
    const afterBooking = new Date(eveningBooking.endsAt);

    expect(
      findDisplacedBookings(
        [eveningBooking],
        currentHours,
        buildWednesdayHours('08:00', '12:00'),
        afterBooking,
      ),
    ).toEqual([]);
  });
});
