import { t } from '.';

describe('plural forms', () => {
  it.each([
    [0, '0 quadras'],
    [1, '1 quadra'],
    [2, '2 quadras'],
    [1_000_000, '1000000 quadras'],
  ])('words a count of %d', (count, expected) => {
    expect(t('courts:count', { count })).toBe(expected);
  });

  it('prefers an explicit zero form', () => {
    expect(t('more:activeCourts', { count: 0 })).toBe('Nenhuma ativa');
  });
});
