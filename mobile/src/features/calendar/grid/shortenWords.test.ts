import { shortenWords } from './shortenWords';

it('shortens only the words that are wider than the line', () => {
  expect(shortenWords('Cauã Figueiredo', 56)).toBe('Cauã Figuei…');
});
