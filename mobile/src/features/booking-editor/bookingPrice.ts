import { parseMoney } from '@/utils/money';

/** How a request states the price. Neither field leaves a stored price as it is. */
export interface PriceFields {
  priceCents?: number;
  expectedPriceCents?: number;
}

export interface BookingPrice {
  source: 'stored' | 'calculated' | 'manual';
  /** Null while a manual price is empty or invalid. */
  cents: number | null;
  fields: PriceFields;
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
  const createPrice = (source: BookingPrice['source'], cents: number | null): BookingPrice => ({
    source,
    cents,
    fields: toPriceFields(cents, inputs),
  });
  if (manualPrice !== null && canEnterPrice(inputs)) {
    return createPrice('manual', parseMoney(manualPrice));
  }
  if (storedCents !== undefined) return createPrice('stored', storedCents);
  return createPrice(calculatedCents === null ? 'manual' : 'calculated', calculatedCents);
}

/** An amount that equals the stored or the calculated price is no override, even when typed. */
function toPriceFields(cents: number | null, inputs: PriceInputs): PriceFields {
  if (cents === null || cents === inputs.storedCents) return {};
  return cents === inputs.calculatedCents ? { expectedPriceCents: cents } : { priceCents: cents };
}
