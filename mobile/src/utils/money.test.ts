import { formatAmount, formatMoney, maskMoney, parseMoney } from './money';

describe('formatMoney', () => {
  it.each([
    [0, 'R$\u00a00,00'],
    [5, 'R$\u00a00,05'],
    [18000, 'R$\u00a0180,00'],
    [120000, 'R$\u00a01.200,00'],
    [123456789, 'R$\u00a01.234.567,89'],
    [-8750, '-R$\u00a087,50'],
  ])('formats %i cents as %s', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected);
  });
});

describe('parseMoney', () => {
  it.each([
    ['1.200,00', 120000],
    ['1200', 120000],
    ['R$ 1.200', 120000],
    ['87,5', 8750],
    ['87.50', 8750],
    ['87.5', 8750],
    ['87,', 8700],
    [',50', 50],
    ['0', 0],
    ['19,99', 1999],
    ['1,200.50', 120050],
    ['1.200.50', 120050],
    [' r$\u00a0120,00\n', 12000],
    ['120 reais', 12000],
    ['1 200,00', 120000],
  ])('reads %j as %i cents', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each([
    '',
    'R$',
    ',',
    'abc',
    '-50',
    '1e3',
    '1,200',
    '0.500',
    '12,345',
    '1,2,3',
    '9'.repeat(20),
  ])('rejects %j', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  it.each([0, 1, 99, 100, 9999, 100000, 120050, 10000000])(
    'reads the field text of %i cents back unchanged',
    (cents) => {
      expect(parseMoney(formatAmount(cents))).toBe(cents);
    },
  );
});

describe('maskMoney', () => {
  it('removes the currency symbol from a pasted amount', () => {
    expect(maskMoney('R$ 1.200,00')).toBe('1.200,00');
  });

  it('keeps a minus sign for validation to reject', () => {
    expect(maskMoney('-50')).toBe('-50');
  });
});
