import { getBusinessDate, getOpenInterval } from './openingHours';
import { HOUR_MS } from './time';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';

function buildFridayFacility(open: string, close: string) {
  return { timezone: 'America/Sao_Paulo', openingHours: [{ weekday: 5, open, close }] };
}

describe('getOpenInterval', () => {
  it.each([
    ['16:00', '02:00', 10],
    ['08:00', '00:00', 16],
    ['00:00', '00:00', 24],
  ])('makes %s–%s last %i hours', (open, close, hourCount) => {
    const start = Date.parse(`${FRIDAY}T${open}:00-03:00`);

    expect(getOpenInterval(buildFridayFacility(open, close), FRIDAY)).toEqual({
      start,
      end: start + hourCount * HOUR_MS,
    });
  });

  it('treats a weekday without opening hours as closed', () => {
    expect(getOpenInterval(buildFridayFacility('08:00', '22:00'), SATURDAY)).toBeNull();
  });
});

describe('getBusinessDate', () => {
  const facility = buildFridayFacility('16:00', '02:00');

  it('keeps the hours past midnight on the date when they began', () => {
    expect(getBusinessDate(facility, '2027-01-16T00:30:00-03:00')).toBe(FRIDAY);
  });

  it('returns the calendar date from closing time on', () => {
    expect(getBusinessDate(facility, '2027-01-16T02:00:00-03:00')).toBe(SATURDAY);
  });
});
