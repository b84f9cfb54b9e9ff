import { buildCourt } from '@test/builders';

import { describeGap, formatWeekdays } from './priceText';

describe('formatWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'todos os dias'],
    [[1, 2, 3, 4, 5], 'seg a sex'],
    [[0, 5, 6], 'sex a dom'],
    [[0, 6], 'sáb e dom'],
    [[1, 3, 5], 'seg, qua e sex'],
    [[0], 'domingo'],
  ])('formats %j as %s', (weekdays, expected) => {
    expect(formatWeekdays(weekdays)).toBe(expected);
  });
});

describe('describeGap', () => {
  const courts = [1, 2, 3].map((index) => buildCourt({ id: `${index}`, name: `Areia ${index}` }));
  const gap = { courtIds: ['1', '2'], sport: null, weekdays: [0], start: '08:00', end: '12:00' };

  it('names the courts, day and hours', () => {
    expect(describeGap(gap, courts)).toBe('Areia 1 e 2 · domingo\n08:00–12:00');
  });

  it('abbreviates a gap on every court and names its sport', () => {
    expect(describeGap({ ...gap, courtIds: ['1', '2', '3'], sport: 'padel' }, courts)).toBe(
      'Todas as quadras · Padel · domingo\n08:00–12:00',
    );
  });
});
