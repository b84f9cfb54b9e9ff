/** The average width of a character in a cell's title, in points. */
const CHARACTER_WIDTH = 6.9;

/** Ends each word wider than `lineWidth` with an ellipsis, so that no word breaks across lines. */
export function shortenWords(text: string, lineWidth: number): string {
  const maxLength = Math.floor(lineWidth / CHARACTER_WIDTH);
  return text
    .split(' ')
    .map((word) => {
      const characters = [...word];
      return characters.length > maxLength
        ? `${characters.slice(0, maxLength - 1).join('')}…`
        : word;
    })
    .join(' ');
}
