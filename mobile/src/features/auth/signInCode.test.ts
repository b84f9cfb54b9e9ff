import { extractCode } from './signInCode';

describe('extractCode', () => {
  it.each([
    ['048', '048'],
    [' 048 213\n', '048213'],
    ['048-213', '048213'],
    ['Válido por 10 minutos: 048213.', '048213'],
    ['0482139', '048213'],
  ])('reads %j as %j', (text, expected) => {
    expect(extractCode(text)).toBe(expected);
  });
});
