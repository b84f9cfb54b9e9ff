import type { Interval } from '@/utils/interval';
import { type PriceQuery, quotePrice } from '@/utils/priceQuote';
import { type DayAllocations, findFreeSlots, type SlotSettings } from '@/utils/slots';
import { type Instant, type LocalDate, toEpochMs, toInstant } from '@/utils/time';

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const AFTERNOON_START_MINUTE = 12 * 60;
const EVENING_START_MINUTE = 18 * 60;

interface BookableCourt {
  id: string;
  name: string;
  sports: readonly string[];
  active: boolean;
}

export interface AvailabilityConfig {
  facility: SlotSettings;
  courts: readonly BookableCourt[];
  priceIntervals: PriceQuery['priceIntervals'];
}

export interface AvailabilityQuery {
  date: LocalDate;
  sport: string;
  durationMinutes: number;
  allocations: DayAllocations;
  now: Instant;
}

export interface CourtOffer {
  courtId: string;
  courtName: string;
  /** Null when the price rules do not cover the slot. */
  priceCents: number | null;
}

export interface AvailableSlot extends Interval {
  dayPart: DayPart;
  offers: CourtOffer[];
}

/** Lists the sports of the active courts, the one offered by most courts first. */
export function listOfferedSports(courts: readonly BookableCourt[]): string[] {
  const sports = courts.filter((court) => court.active).flatMap((court) => court.sports);
  const countCourts = (sport: string): number => sports.filter((other) => other === sport).length;
  return [...new Set(sports)].sort((first, second) => countCourts(second) - countCourts(first));
}

/** Hours after midnight belong to the evening of the business `date`. */
function getDayPart(start: number, date: LocalDate, timezone: string): DayPart {
  if (start < toInstant(date, AFTERNOON_START_MINUTE, timezone)) return 'morning';
  return start < toInstant(date, EVENING_START_MINUTE, timezone) ? 'afternoon' : 'evening';
}

/** Lists the slots that have not started and are free on some court, earliest first. */
export function findAvailability(
  { facility, courts, priceIntervals }: AvailabilityConfig,
  query: AvailabilityQuery,
): AvailableSlot[] {
  const { timezone } = facility;
  const { date, sport } = query;
  const slotsByStart = new Map<number, AvailableSlot>();

  for (const court of courts.filter(({ active, sports }) => active && sports.includes(sport))) {
    const courtId = court.id;
    for (const interval of findFreeSlots({ ...query, facility, courtId, isOwner: false })) {
      const slot = slotsByStart.get(interval.start) ?? {
        ...interval,
        dayPart: getDayPart(interval.start, date, timezone),
        offers: [],
      };
      const { totalCents } = quotePrice({ ...interval, priceIntervals, timezone, courtId, sport });
      slot.offers.push({ courtId, courtName: court.name, priceCents: totalCents });
      slotsByStart.set(interval.start, slot);
    }
  }

  return [...slotsByStart.values()]
    .filter((slot) => slot.start >= toEpochMs(query.now))
    .sort((first, second) => first.start - second.start);
}
