import priceCases from '../../../fixtures/price-cases.json';
import { toInterval } from './interval';
import { quotePrice } from './priceQuote';
import { formatTimeRange, MINUTES_PER_DAY } from './time';

const { timezone, courtId, sport, cases } = priceCases;

function buildMondayPrice(startHour: number, endHour: number, pricePerHourCents: number) {
  return {
    courtId,
    sport,
    startMinuteOfWeek: MINUTES_PER_DAY + startHour * 60,
    endMinuteOfWeek: MINUTES_PER_DAY + endHour * 60,
    pricePerHourCents,
  };
}

function listMondayEveningParts(priceIntervals: ReturnType<typeof buildMondayPrice>[]) {
  const interval = toInterval({
    startsAt: '2027-01-11T17:00:00-03:00',
    endsAt: '2027-01-11T20:00:00-03:00',
  });
  return quotePrice({ priceIntervals, timezone, courtId, sport, ...interval }).parts.map((part) => [
    formatTimeRange(part.start, part.end, timezone),
    part.pricePerHourCents,
  ]);
}

describe('quotePrice', () => {
  it.each(cases)('$name', (priceCase) => {
    const quote = quotePrice({
      priceIntervals: priceCase.intervals,
      timezone,
      courtId,
      sport,
      ...toInterval(priceCase),
    });

    expect(quote.totalCents).toBe(priceCase.priceCents);
  });

  it('reports the time without a price as a part of its own', () => {
    const parts = listMondayEveningParts([
      buildMondayPrice(8, 18, 8000),
      buildMondayPrice(19, 22, 12000),
    ]);

    expect(parts).toEqual([
      ['17:00–18:00', 8000],
      ['18:00–19:00', null],
      ['19:00–20:00', 12000],
    ]);
  });

  it('merges adjacent intervals with the same price', () => {
    const parts = listMondayEveningParts([
      buildMondayPrice(8, 18, 8000),
      buildMondayPrice(18, 22, 8000),
    ]);

    expect(parts).toEqual([['17:00–20:00', 8000]]);
  });

  it("ignores another sport's prices", () => {
    const parts = listMondayEveningParts([{ ...buildMondayPrice(8, 22, 8000), sport: 'padel' }]);

    expect(parts).toEqual([['17:00–20:00', null]]);
  });
});
