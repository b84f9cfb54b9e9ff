import type { ApiSchema, FacilityConfig } from '@/api/types';
import { toInterval } from '@/utils/interval';
import { quotePrice } from '@/utils/priceQuote';

/** Returns what today's price rules charge for one game of `series`, or null when they have a gap. */
export function getTablePriceCents(
  { facility, priceIntervals }: FacilityConfig,
  series: ApiSchema<'BookingSeries'>,
): number | null {
  const { courtId, sport } = series;
  return quotePrice({
    ...toInterval(series),
    priceIntervals,
    timezone: facility.timezone,
    courtId,
    sport,
  }).totalCents;
}
