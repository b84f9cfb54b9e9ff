const collator = new Intl.Collator('pt-BR', { sensitivity: 'base', numeric: true });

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

/** Orders names as a pt-BR reader expects: Érica beside Erick, "Quadra 2" before "Quadra 10". */
export function compareNames(left: string, right: string): number {
  return collator.compare(left, right);
}
