import { parseMoney } from '@/utils/money';

export interface BookingPrice {
  source: 'stored' | 'calculated' | 'manual';
  /** Null while a manual price is empty or invalid. */
  cents: number | null;
}

interface PriceInputs {
  /** The saved booking's price, while its court, sport and time are unchanged. */
  storedCents: number | undefined;
  /** Null when the price rules do not cover the whole booking. */
  calculatedCents: number | null;
  manualPrice: string | null;
  isOwner: boolean;
}

/** Anyone enters a missing price; only the owner overrides a complete one. */
export function canEnterPrice(inputs: Pick<PriceInputs, 'calculatedCents' | 'isOwner'>): boolean {
  return inputs.isOwner || inputs.calculatedCents === null;
}

/** Returns the price that the editor shows, which is the only one that it may save. */
export function resolvePrice(inputs: PriceInputs): BookingPrice {
  const { storedCents, calculatedCents, manualPrice } = inputs;
  if (manualPrice !== null && canEnterPrice(inputs)) {
    return { source: 'manual', cents: parseMoney(manualPrice) };
  }
  if (storedCents !== undefined) return { source: 'stored', cents: storedCents };
  return { source: calculatedCents === null ? 'manual' : 'calculated', cents: calculatedCents };
}

export interface PriceFields {
  priceCents?: number;
  expectedPriceCents?: number;
}

export function toPriceFields(source: BookingPrice['source'], cents: number): PriceFields {
  if (source === 'stored') return {};
  return source === 'manual' ? { priceCents: cents } : { expectedPriceCents: cents };
}
