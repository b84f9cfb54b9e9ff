import { compareNames, normalizeSearchText, splitSearchTerms } from './textSearch';

describe('normalizeSearchText', () => {
  it.each([
    ['Conceição', 'conceicao'],
    ['Conceic\u0327a\u0303o', 'conceicao'],
    ['  JOÃO   Pedro ', 'joao pedro'],
    ['Sant’Anna', 'santanna'],
    ['Ana-Lúcia', 'ana lucia'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('splitSearchTerms', () => {
  it('returns no term for a blank query', () => {
    expect(splitSearchTerms('  ')).toEqual([]);
  });
});

describe('compareNames', () => {
  it('sorts accented and lowercase names with their base letter', () => {
    const names = ['Zeca', 'Érica', 'bia', 'Álvaro', 'Fábio'];

    expect(names.sort(compareNames)).toEqual(['Álvaro', 'bia', 'Érica', 'Fábio', 'Zeca']);
  });

  it('sorts numbers by value', () => {
    expect(['Turma 10', 'Turma 2'].sort(compareNames)).toEqual(['Turma 2', 'Turma 10']);
  });
});
