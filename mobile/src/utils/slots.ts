import { createInterval, hasOverlap, type Interval, toInterval } from './interval';
import { type FacilityHours, getBusinessDate, getOpenInterval } from './openingHours';
import { DAY_MS, type Instant, type LocalDate, MINUTE_MS, toEpochMs } from './time';

const MAX_SLOTS_PER_BOOKING = 8;
export const MAX_DAYS_AHEAD = 365;

export interface SlotSettings extends FacilityHours {
  slotMinutes: number;
}

interface Allocation {
  id: string;
  courtId: string;
  startsAt: string;
  endsAt: string;
}

export interface DayAllocations {
  bookings: readonly (Allocation & { status?: string | null })[];
  blocks: readonly Allocation[];
}

export interface BookingActor {
  now: Instant;
  isOwner: boolean;
}

/** Lists every interval of `durationMinutes` that starts on a slot boundary and ends by closing. */
export function listSlots(
  facility: SlotSettings,
  date: LocalDate,
  durationMinutes: number = facility.slotMinutes,
): Interval[] {
  const openInterval = getOpenInterval(facility, date);
  if (!openInterval) return [];
  const lastStart = openInterval.end - durationMinutes * MINUTE_MS;
  const slots: Interval[] = [];
  for (
    let start = openInterval.start;
    start <= lastStart;
    start += facility.slotMinutes * MINUTE_MS
  ) {
    slots.push(createInterval(start, durationMinutes));
  }
  return slots;
}

/** Lists the durations that a booking may have, in minutes. */
export function listDurations(slotMinutes: number): number[] {
  return Array.from({ length: MAX_SLOTS_PER_BOOKING }, (_, index) => (index + 1) * slotMinutes);
}

/** Lists the time that blocks and non-cancelled bookings hold on a court, except `ignoredId`. */
export function listOccupiedIntervals(
  allocations: DayAllocations,
  courtId: string,
  ignoredId?: string,
): Interval[] {
  const bookings = allocations.bookings.filter((booking) => booking.status !== 'cancelled');
  return [...bookings, ...allocations.blocks]
    .filter((allocation) => allocation.courtId === courtId && allocation.id !== ignoredId)
    .map(toInterval);
}

export function isFree(interval: Interval, occupiedIntervals: readonly Interval[]): boolean {
  return !occupiedIntervals.some((occupied) => hasOverlap(interval, occupied));
}

/**
 * Lists the intervals of `durationMinutes` that `actor` may book on `date`, free or not. A slot can
 * be booked until it ends; the owner can also book today's ended slots, for walk-ins.
 */
export function listBookableSlots(
  facility: SlotSettings,
  date: LocalDate,
  actor: BookingActor,
  durationMinutes: number = facility.slotMinutes,
): Interval[] {
  const nowMs = toEpochMs(actor.now);
  const acceptsWalkIns = actor.isOwner && date === getBusinessDate(facility, nowMs);
  return listSlots(facility, date, durationMinutes).filter(
    ({ start }) =>
      (acceptsWalkIns || start + facility.slotMinutes * MINUTE_MS > nowMs) &&
      start <= nowMs + MAX_DAYS_AHEAD * DAY_MS,
  );
}

export interface FreeSlotQuery extends BookingActor {
  facility: SlotSettings;
  date: LocalDate;
  courtId: string;
  durationMinutes: number;
  allocations: DayAllocations;
  /** The booking being moved, whose own time counts as free. */
  ignoredId?: string;
}

/** Lists the intervals of `durationMinutes` that can be booked on a court, earliest first. */
export function findFreeSlots(query: FreeSlotQuery): Interval[] {
  const { facility, date, allocations, courtId, ignoredId, durationMinutes } = query;
  const occupiedIntervals = listOccupiedIntervals(allocations, courtId, ignoredId);
  return listBookableSlots(facility, date, query, durationMinutes).filter((slot) =>
    isFree(slot, occupiedIntervals),
  );
}
