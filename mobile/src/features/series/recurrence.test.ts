import { countOccurrences, formatFrequency, moveRecurrenceStart } from './recurrence';

describe('countOccurrences', () => {
  it.each([
    [1, '2027-01-14', 1],
    [1, '2027-02-03', 3],
    [1, '2027-02-04', 4],
    [2, '2027-02-04', 2],
    [1, '2027-01-13', 0],
  ])('counts games every %d weeks from 14/01 until %s', (intervalWeeks, endDate, expected) => {
    expect(countOccurrences('2027-01-14', intervalWeeks, endDate)).toBe(expected);
  });
});

describe('formatFrequency', () => {
  it.each([
    ['2027-01-14', 1, 'Toda quinta'],
    ['2027-01-16', 1, 'Todo sábado'],
    ['2027-01-14', 2, 'Quinta, quinzenal'],
  ])('describes %s every %d weeks', (date, intervalWeeks, expected) => {
    expect(formatFrequency(date, intervalWeeks)).toBe(expected);
  });
});

describe('moveRecurrenceStart', () => {
  const recurrence = { intervalWeeks: 1, endDate: '2027-02-04' } as const;

  it('keeps an end date that still follows the start', () => {
    expect(moveRecurrenceStart(recurrence, '2027-01-14', '2027-01-21').endDate).toBe('2027-02-04');
  });

  it('keeps the number of games when the start passes the end date', () => {
    expect(moveRecurrenceStart(recurrence, '2027-01-14', '2027-03-04').endDate).toBe('2027-03-25');
  });
});
