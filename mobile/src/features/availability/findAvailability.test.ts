import { formatTime } from '@/utils/time';

import { findAvailability, listOfferedSports } from './findAvailability';

const timezone = 'America/Sao_Paulo';
const toInstant = (time: string) => `2027-01-13T${time}:00-03:00`;

const sand = { id: 'sand', name: 'Areia', sports: ['volleyball', 'beach_tennis'], active: true };
const covered = { id: 'covered', name: 'Coberta', sports: ['beach_tennis'], active: true };

function search({ courts = [sand], open = '17:00', close = '20:00', ...query }) {
  const facility = { timezone, slotMinutes: 60, openingHours: [{ weekday: 3, open, close }] };
  const priceIntervals = [
    {
      courtId: 'sand',
      sport: 'beach_tennis',
      startMinuteOfWeek: 0,
      endMinuteOfWeek: 10_080,
      pricePerHourCents: 8000,
    },
  ];
  return findAvailability(
    { facility, courts, priceIntervals },
    {
      date: '2027-01-13',
      sport: 'beach_tennis',
      durationMinutes: 60,
      allocations: { bookings: [], blocks: [] },
      now: toInstant('07:00'),
      ...query,
    },
  );
}

const listStartTimes = (slots: { start: number }[]) =>
  slots.map((slot) => formatTime(slot.start, timezone));

describe('findAvailability', () => {
  it('offers only the starts at which the whole duration is free', () => {
    const booking = {
      id: 'booking',
      courtId: 'sand',
      startsAt: toInstant('19:00'),
      endsAt: toInstant('20:00'),
    };

    const slots = search({
      durationMinutes: 120,
      allocations: { bookings: [booking], blocks: [] },
    });

    expect(listStartTimes(slots)).toEqual(['17:00']);
  });

  it('leaves out a slot that has started', () => {
    expect(listStartTimes(search({ now: toInstant('18:20') }))).toEqual(['19:00']);
  });

  it('lists each free court with its own price', () => {
    const [slot] = search({ courts: [sand, covered], durationMinutes: 120 });

    expect(slot?.offers).toEqual([
      { courtId: 'sand', courtName: 'Areia', priceCents: 16_000 },
      { courtId: 'covered', courtName: 'Coberta', priceCents: null },
    ]);
  });

  it('leaves out inactive courts and courts without the sport', () => {
    expect(search({ courts: [{ ...sand, active: false }, covered], sport: 'volleyball' })).toEqual(
      [],
    );
  });

  it('counts hours after midnight as evening', () => {
    const slots = search({ open: '23:00', close: '01:00' });

    expect(slots.map((slot) => slot.dayPart)).toEqual(['evening', 'evening']);
  });
});

describe('listOfferedSports', () => {
  it('puts the sport with most active courts first', () => {
    const inactive = { ...covered, sports: ['padel'], active: false };

    expect(listOfferedSports([sand, covered, inactive])).toEqual(['beach_tennis', 'volleyball']);
  });
});
