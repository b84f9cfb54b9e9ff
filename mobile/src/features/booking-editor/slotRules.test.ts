import { buildBooking, buildCourt, buildFacility, NOW, TODAY } from '@test/builders';

import { formatTime } from '@/utils/time';

import type { BookingSlot } from './bookingForm';
import { getInitialSlot } from './initialSlot';
import { findNearestStarts, findSlotProblem, type SlotContext } from './slotRules';

function toEpochMs(time: string) {
  return Date.parse(`${TODAY}T${time}:00-03:00`);
}

/** A manager at 07:00, with court 1 booked from 19:00 to 20:00. */
function buildContext(overrides: Partial<SlotContext> = {}): SlotContext {
  return {
    facility: buildFacility(),
    courts: [buildCourt()],
    allocations: { bookings: [buildBooking()], blocks: [] },
    now: NOW,
    isOwner: false,
    ...overrides,
  };
}

function buildSlot(time: string, durationMinutes = 60): BookingSlot {
  const start = toEpochMs(time);
  return { date: TODAY, start, durationMinutes, courtId: 'court-1', sport: 'beach_tennis' };
}

describe('findSlotProblem', () => {
  it.each([
    ['18:00', 60, null],
    ['18:00', 120, 'slot_conflict'],
    ['21:00', 120, 'outside_opening_hours'],
    ['10:30', 60, 'slot_misaligned'],
    ['10:00', 90, 'invalid_duration'],
    ['08:00', 60, 'booking_in_past'],
  ])('at 09:30 judges %s for %i minutes as %s', (time, durationMinutes, expectedProblem) => {
    const context = buildContext({ now: toEpochMs('09:30') });

    expect(findSlotProblem(context, buildSlot(time, durationMinutes))).toBe(expectedProblem);
  });

  it('accepts an unchanged booking outside the current opening hours', () => {
    expect(findSlotProblem(buildContext(), buildSlot('06:00'), buildSlot('06:00'))).toBeNull();
  });

  it('lets a manager extend a game in progress', () => {
    const context = buildContext({ now: toEpochMs('11:30') });

    expect(findSlotProblem(context, buildSlot('10:00', 180), buildSlot('10:00', 120))).toBeNull();
  });
});

describe('findNearestStarts', () => {
  it('orders by distance in time, and skips courts without the sport', () => {
    const courts = [
      buildCourt(),
      buildCourt({ id: 'court-2', name: 'Quadra 2' }),
      buildCourt({ id: 'court-3', name: 'Society', sports: ['soccer'] }),
    ];

    const starts = findNearestStarts(buildContext({ courts }), buildSlot('19:00'));

    expect(
      starts.map(({ court, start }) => `${formatTime(start, 'America/Sao_Paulo')} ${court.name}`),
    ).toEqual(['19:00 Quadra 2', '18:00 Quadra 1', '20:00 Quadra 1', '18:00 Quadra 2']);
  });
});

describe('getInitialSlot', () => {
  const options = { isDayCached: true, preferredSports: [] };

  it('starts on the earliest free slot that has not ended, for the owner too', () => {
    const context = buildContext({ now: toEpochMs('19:10'), isOwner: true });

    expect(getInitialSlot(context, {}, options)).toEqual(buildSlot('20:00'));
  });

  it('proposes no time on a day that is not cached', () => {
    expect(
      getInitialSlot(buildContext(), {}, { ...options, isDayCached: false })?.start,
    ).toBeNull();
  });

  it('takes one slot when an hour does not fit', () => {
    const context = buildContext({ facility: buildFacility({ slotMinutes: 30 }) });

    expect(getInitialSlot(context, { startsAt: `${TODAY}T18:30:00-03:00` }, options)).toEqual(
      buildSlot('18:30', 30),
    );
  });

  it('ignores malformed route parameters', () => {
    const params = { date: 'x', startsAt: 'x', courtId: 'x', durationMinutes: '-5', sport: 'x' };

    expect(getInitialSlot(buildContext(), params, options)).toEqual(buildSlot('08:00'));
  });
});
