const CENTS_PER_REAL = 100;
const NO_BREAK_SPACE = '\u00a0';

/** The largest price or payment that the server stores: R$ 100.000,00. */
export const MAX_AMOUNT_CENTS = 10_000_000;

/**
 * Accepted spellings; each captures the integer part and the fraction. `1,200` matches none,
 * because it is ambiguous between R$ 1,20 and R$ 1.200,00.
 */
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.200 and 1.200,50
  /^([1-9]\d{0,2}(?:[.,]\d{3})+)\.(\d{1,2})$/, // 1,200.50 and 1.200.50
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1200, 87,5 and 87.50
  /^()[.,](\d{1,2})$/, // ,50
];

/** Formats `cents` without the currency symbol, as a text field shows it: `1.200,00`. */
export function formatAmount(cents: number): string {
  const absoluteCents = Math.abs(Math.round(cents));
  const integerPart = String(Math.floor(absoluteCents / CENTS_PER_REAL));
  const fraction = String(absoluteCents % CENTS_PER_REAL).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}${integerPart.replace(/\B(?=(\d{3})+$)/g, '.')},${fraction}`;
}

/** Formats `cents` as `R$ 1.200,00`. The space is a no-break space, so the amount never wraps. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}R$${NO_BREAK_SPACE}${formatAmount(Math.abs(cents))}`;
}

/**
 * Removes the currency symbol, its name and whitespace from typed or pasted `text`. Any other
 * character stays, so that `parseMoney` rejects `-50` instead of reading it as 50.
 */
export function maskMoney(text: string): string {
  return text.replace(/r?\$|reais|real|[\s\u200b-\u200f\u202a-\u202e]/gi, '');
}

/** Returns the cents in typed or pasted `text`, or null when it is not a non-negative amount. */
export function parseMoney(text: string): number | null {
  const amountText = maskMoney(text);
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(amountText);
    if (match) {
      const [, integerPart = '', fraction = ''] = match;
      const cents = Number(integerPart.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));
      return Number.isSafeInteger(cents) ? cents : null;
    }
  }
  return null;
}
