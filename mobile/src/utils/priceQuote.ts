import { createInterval, type Interval } from './interval';
import { countMinutesBetween, getMinuteOfWeek, MINUTE_MS, MINUTES_PER_WEEK } from './time';

interface PriceInterval {
  courtId: string;
  sport: string;
  startMinuteOfWeek: number;
  endMinuteOfWeek: number;
  pricePerHourCents: number;
}

export interface PriceQuery extends Interval {
  priceIntervals: readonly PriceInterval[];
  timezone: string;
  courtId: string;
  sport: string;
}

export interface PricePart extends Interval {
  /** Null where no price rule applies. */
  pricePerHourCents: number | null;
}

export interface PriceQuote {
  /** Null when some minute has no price, so the booking needs a manual one. */
  totalCents: number | null;
  /** The booking, split wherever the hourly price changes. */
  parts: PricePart[];
}

function splitByPrice(query: PriceQuery): PricePart[] {
  const priceIntervals = query.priceIntervals.filter(
    ({ courtId, sport }) => courtId === query.courtId && sport === query.sport,
  );
  const firstMinute = getMinuteOfWeek(query.start, query.timezone);
  const durationMinutes = countMinutesBetween(query.start, query.end);
  const parts: PricePart[] = [];
  for (let offset = 0; offset < durationMinutes;) {
    const minute = (firstMinute + offset) % MINUTES_PER_WEEK;
    const current = priceIntervals.find(
      (interval) => interval.startMinuteOfWeek <= minute && minute < interval.endMinuteOfWeek,
    );
    const laterStarts = priceIntervals
      .map((interval) => interval.startMinuteOfWeek)
      .filter((startMinute) => startMinute > minute);
    const boundary = current?.endMinuteOfWeek ?? Math.min(MINUTES_PER_WEEK, ...laterStarts);
    const partMinutes = Math.min(boundary - minute, durationMinutes - offset);
    const { start, end } = createInterval(query.start + offset * MINUTE_MS, partMinutes);
    const pricePerHourCents = current?.pricePerHourCents ?? null;

    const previous = parts.at(-1);
    if (previous?.pricePerHourCents === pricePerHourCents) previous.end = end;
    else parts.push({ start, end, pricePerHourCents });
    offset += partMinutes;
  }
  return parts;
}

/** Sums the server's resolved price intervals over a booking, rounding once, half up. */
export function quotePrice(query: PriceQuery): PriceQuote {
  const parts = splitByPrice(query);
  let centMinutes = 0;
  for (const { start, end, pricePerHourCents } of parts) {
    if (pricePerHourCents === null) return { totalCents: null, parts };
    centMinutes += pricePerHourCents * countMinutesBetween(start, end);
  }
  return { totalCents: Math.round(centMinutes / 60), parts };
}
