import { buildBlock, buildBooking, buildCourt, buildFacilityConfig, TODAY } from '@test/builders';

import { measureDayUsage } from './dayUsage';

const config = buildFacilityConfig();

describe('measureDayUsage', () => {
  it('counts pending bookings and leaves out cancelled ones', () => {
    const bookings = [buildBooking({ status: 'pending' }), buildBooking({ status: 'cancelled' })];

    expect(measureDayUsage(config, TODAY, { bookings, blocks: [] })).toEqual({
      bookedMinutes: 60,
      availableMinutes: 14 * 60,
      bookedPercent: 7,
    });
  });

  it('subtracts only the open part of a block', () => {
    const blocks = [
      buildBlock({ startsAt: '2027-01-10T00:00:00-03:00', endsAt: '2027-01-13T18:00:00-03:00' }),
    ];

    const usage = measureDayUsage(config, TODAY, { bookings: [buildBooking()], blocks });

    expect(usage?.bookedPercent).toBe(25);
  });

  it('is 0% when no court is available', () => {
    const courts = [buildCourt({ active: false })];
    const schedule = { bookings: [buildBooking()], blocks: [] };

    expect(measureDayUsage({ ...config, courts }, TODAY, schedule)?.bookedPercent).toBe(0);
  });
});
