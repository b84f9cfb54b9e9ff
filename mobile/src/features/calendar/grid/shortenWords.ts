/** The average width of a character in a cell's title, in points. */
const CHARACTER_WIDTH = 6.8;
/** An ellipsis is about as wide as two characters. */
const ELLIPSIS_LENGTH = 2;

/** Ends each word wider than `lineWidth` with an ellipsis, so that no word breaks across lines. */
export function shortenWords(text: string, lineWidth: number): string {
  const maxLength = Math.floor(lineWidth / CHARACTER_WIDTH);
  return text
    .split(' ')
    .map((word) => {
      const characters = [...word];
      return characters.length > maxLength
        ? `${characters.slice(0, maxLength - ELLIPSIS_LENGTH).join('')}…`
        : word;
    })
    .join(' ');
}
