/** Lowercases `text`, removes accents and apostrophes, and turns other punctuation into spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f\u202a-\u202e'’`´]/g, '')
    .replace(/[\s.,;:()+/\-\u2010-\u2015]+/g, ' ')
    .trim();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/**
 * Returns a key whose code-unit order is the pt-BR order of `name`: Érica beside Erick, "Turma 2"
 * before "Turma 10". On Hermes, each Intl.Collator comparison is a call into the platform, which
 * is too slow for sorting thousands of names.
 */
export function createSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

export function compareSortKeys(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareNames(left: string, right: string): number {
  return compareSortKeys(createSortKey(left), createSortKey(right));
}
