import {
  addMonths,
  formatDuration,
  formatMonth,
  formatRelativeDate,
  formatRelativeDateTime,
  formatTime,
  formatTimeOfDay,
  formatWeekdayDate,
  getMinuteOfWeek,
  getWeekStart,
  isLocalDate,
  listDates,
  toInstant,
  toIsoString,
  toLocalDate,
} from './time';

const SAO_PAULO = 'America/Sao_Paulo';

describe('time zone conversion', () => {
  it.each([
    ['America/Noronha', '23:30'],
    [SAO_PAULO, '22:30'],
    ['America/Manaus', '21:30'],
    ['America/Rio_Branco', '20:30'],
  ])('shows an instant on the wall clock of %s', (timezone, expectedTime) => {
    expect(formatTime('2027-01-14T01:30:00Z', timezone)).toBe(expectedTime);
  });

  it('keeps the local date when UTC is already on the next one', () => {
    expect(toLocalDate('2027-01-14T01:30:00Z', SAO_PAULO)).toBe('2027-01-13');
  });

  it('resolves a minute past 1440 on the next date', () => {
    expect(toIsoString(toInstant('2027-01-15', 25 * 60, SAO_PAULO))).toBe(
      '2027-01-16T04:00:00.000Z',
    );
  });

  it('uses the offset in effect on each side of a daylight saving change', () => {
    expect(toIsoString(toInstant('2018-11-03', 23 * 60, SAO_PAULO))).toBe(
      '2018-11-04T02:00:00.000Z',
    );
    expect(toIsoString(toInstant('2018-11-04', 60, SAO_PAULO))).toBe('2018-11-04T03:00:00.000Z');
  });

  it('counts the minute of the week from local Sunday midnight', () => {
    expect(getMinuteOfWeek('2027-01-10T02:30:00Z', SAO_PAULO)).toBe(10050);
  });
});

describe('calendar dates', () => {
  it('puts Sunday in the week of the previous Monday', () => {
    expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
  });

  it('lists dates across a year boundary', () => {
    expect(listDates('2026-12-31', '2027-01-02')).toEqual([
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it('clamps to the last day of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it.each(['2027-02-30', '13/01/2027', '', undefined])('rejects %p as a date', (value) => {
    expect(isLocalDate(value)).toBe(false);
  });
});

describe('formatting', () => {
  it('names the weekday before a dd/MM/yyyy date', () => {
    expect(formatWeekdayDate('2027-01-13')).toBe('Quarta, 13/01/2027');
    expect(formatWeekdayDate('2027-01-16', 'short')).toBe('Sáb, 16/01/2027');
  });

  it('names the month in Portuguese', () => {
    expect(formatMonth('2027-03-13')).toBe('Março de 2027');
  });

  it('wraps a time of day past midnight', () => {
    expect(formatTimeOfDay(25 * 60 + 30)).toBe('01:30');
  });

  it.each([
    [30, '30 min'],
    [60, '1h'],
    [90, '1h30'],
  ])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });

  it.each([
    ['2027-01-12', 'Ontem'],
    ['2027-01-13', 'Hoje'],
    ['2027-01-14', 'Amanhã'],
    ['2027-01-15', 'Sexta, 15/01/2027'],
  ])('describes %s as %s on 13/01/2027', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedText);
  });

  it('compares local dates, not UTC dates, for a relative time', () => {
    expect(formatRelativeDateTime('2027-01-13T17:05:00Z', '2027-01-14T01:00:00Z', SAO_PAULO)).toBe(
      'Hoje às 14:05',
    );
  });
});
