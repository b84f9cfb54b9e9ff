import { getInitials } from './Avatar';

describe('getInitials', () => {
  it.each([
    ['érica fontes', 'ÉF'],
    ['Turma do Beto', 'TB'],
    ['Rui', 'R'],
    ['⚽ Rui (manhã) 2', 'RM'],
    ['123', '#'],
  ])('abbreviates %j as %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
