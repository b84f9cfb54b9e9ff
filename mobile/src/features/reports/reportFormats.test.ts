import { formatHours, formatRate } from './reportFormats';

describe('report formats', () => {
  it.each([
    [0.2, '20,0%'],
    [0.58449, '58,4%'],
    [1, '100,0%'],
    [null, '—'],
  ])('formats the rate %p as %s', (rate, expectedText) => {
    expect(formatRate(rate)).toBe(expectedText);
  });

  it.each([
    [0, '0h'],
    [30, '30 min'],
    [90_030, '1.500h30'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatHours(minutes)).toBe(expectedText);
  });
});
