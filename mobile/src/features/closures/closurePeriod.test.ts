import { DAY_MS } from '@/utils/time';

import {
  formatClosurePeriod,
  getClosureStatus,
  getDayPeriod,
  listPeriodPresets,
  validatePeriod,
} from './closurePeriod';

const timezone = 'America/Sao_Paulo';
const facility = {
  timezone,
  slotMinutes: 30,
  openingHours: [3, 4].map((weekday) => ({ weekday, open: '16:00', close: '02:00' })),
};
const toInstant = (dateTime: string) => `2027-01-${dateTime}:00-03:00`;

function describePresets(now: string) {
  return listPeriodPresets(facility, toInstant(now)).map(({ preset, period }) => [
    preset,
    formatClosurePeriod(period, timezone),
  ]);
}

describe('listPeriodPresets', () => {
  it('starts with the slot in progress and ends at closing time', () => {
    expect(describePresets('13T18:40')).toEqual([
      ['restOfToday', 'Qua, 13/01/2027 · 18:30–02:00'],
      ['nextTwoHours', 'Qua, 13/01/2027 · 18:30–20:30'],
      ['tomorrow', 'Qui, 14/01/2027 · 16:00–02:00'],
    ]);
  });

  it('counts tomorrow from the business date after midnight', () => {
    expect(describePresets('14T01:10')).toEqual([
      ['restOfToday', 'Qui, 14/01/2027 · 01:00–02:00'],
      ['tomorrow', 'Qui, 14/01/2027 · 16:00–02:00'],
    ]);
  });

  it('offers only tomorrow on a closed day', () => {
    expect(describePresets('12T10:00')).toEqual([['tomorrow', 'Qua, 13/01/2027 · 16:00–02:00']]);
  });
});

describe('getDayPeriod', () => {
  it('takes the whole calendar day when the facility is closed', () => {
    expect(formatClosurePeriod(getDayPeriod(facility, '2027-01-12'), timezone)).toBe(
      'Ter, 12/01/2027 às 00:00 até Qua, 13/01/2027 às 00:00',
    );
  });
});

describe('validatePeriod', () => {
  it.each([
    [0, 'O fim precisa ser depois do início.'],
    [62 * DAY_MS, undefined],
    [62 * DAY_MS + 1, 'Feche no máximo 62 dias por vez.'],
  ])('judges a period of %d ms', (end, expected) => {
    expect(validatePeriod({ start: 0, end })).toBe(expected);
  });
});

describe('getClosureStatus', () => {
  const closure = {
    startsAt: toInstant('13T18:00'),
    endsAt: toInstant('13T20:00'),
    liftedAt: null,
  };

  it.each([
    ['13T17:59', 'scheduled'],
    ['13T18:00', 'active'],
    ['13T20:00', 'ended'],
  ])('at %s is %s', (now, expected) => {
    expect(getClosureStatus(closure, toInstant(now))).toBe(expected);
  });

  it('is lifted even inside its period', () => {
    expect(
      getClosureStatus({ ...closure, liftedAt: toInstant('13T18:30') }, toInstant('13T19:00')),
    ).toBe('lifted');
  });
});
