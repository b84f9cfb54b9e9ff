/** A falsy value is left out. */
export type OptionalText = string | false | null;

export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
