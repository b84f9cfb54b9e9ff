import { findFreeSlots, type FreeSlotQuery, listSlots } from './slots';
import { formatTime } from './time';

const DATE = '2027-01-13';
const facility = {
  timezone: 'America/Sao_Paulo',
  slotMinutes: 60,
  openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    open: '18:00',
    close: '22:00',
  })),
};
const allocation = {
  id: 'allocation',
  courtId: 'court',
  startsAt: `${DATE}T19:00:00-03:00`,
  endsAt: `${DATE}T20:00:00-03:00`,
};

function findFreeTimes(overrides: Partial<FreeSlotQuery>) {
  return findFreeSlots({
    facility,
    date: DATE,
    courtId: 'court',
    durationMinutes: 60,
    allocations: { bookings: [], blocks: [] },
    now: `${DATE}T08:00:00-03:00`,
    isOwner: false,
    ...overrides,
  }).map((slot) => formatTime(slot.start, facility.timezone));
}

describe('listSlots', () => {
  it('aligns slots to the opening time and drops a partial last slot', () => {
    const openingHours = [{ weekday: 3, open: '08:30', close: '11:00' }];

    const slots = listSlots({ ...facility, openingHours }, DATE);

    expect(slots.map((slot) => formatTime(slot.start, facility.timezone))).toEqual([
      '08:30',
      '09:30',
    ]);
  });
});

describe('findFreeSlots', () => {
  it('keeps the slots that only touch a booking', () => {
    const allocations = { bookings: [allocation], blocks: [] };

    expect(findFreeTimes({ allocations })).toEqual(['18:00', '20:00', '21:00']);
  });

  it('requires the whole duration to fit between blocks and closing time', () => {
    const allocations = { bookings: [], blocks: [allocation] };

    expect(findFreeTimes({ allocations, durationMinutes: 120 })).toEqual(['20:00']);
  });

  it('frees the slot of a cancelled booking', () => {
    const allocations = { bookings: [{ ...allocation, status: 'cancelled' }], blocks: [] };

    expect(findFreeTimes({ allocations })).toContain('19:00');
  });

  it('ignores bookings on other courts', () => {
    const allocations = { bookings: [{ ...allocation, courtId: 'other' }], blocks: [] };

    expect(findFreeTimes({ allocations })).toContain('19:00');
  });

  it('counts the time of the booking being moved as free', () => {
    const allocations = { bookings: [allocation], blocks: [] };

    expect(findFreeTimes({ allocations, ignoredId: allocation.id })).toContain('19:00');
  });

  it('offers a manager the slot in progress but no ended slot', () => {
    expect(findFreeTimes({ now: `${DATE}T20:00:00-03:00` })).toEqual(['20:00', '21:00']);
    expect(findFreeTimes({ now: `${DATE}T20:59:00-03:00` })).toEqual(['20:00', '21:00']);
  });

  it("offers the owner today's ended slots", () => {
    expect(findFreeTimes({ now: `${DATE}T23:00:00-03:00`, isOwner: true })).toHaveLength(4);
  });

  it('offers the owner nothing on an earlier date', () => {
    expect(findFreeTimes({ now: '2027-01-14T08:00:00-03:00', isOwner: true })).toEqual([]);
  });

  it('offers nothing that starts more than 365 days ahead', () => {
    expect(findFreeTimes({ now: '2026-01-13T19:00:00-03:00' })).toEqual(['18:00', '19:00']);
  });
});
