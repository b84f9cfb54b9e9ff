export const CODE_LENGTH = 6;

/**
 * Returns up to `CODE_LENGTH` digits of typed or pasted `text`. A complete code wins over other
 * numbers, so that a pasted line of the e-mail works.
 */
export function extractCode(text: string): string {
  const completeCode = /\b\d{3}[ -]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
