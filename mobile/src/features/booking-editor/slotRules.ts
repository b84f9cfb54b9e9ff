import type { Court, Facility } from '@/api/types';
import { isCourtActive, listActiveCourts } from '@/features/calendar/activeCourts';
import { containsInterval, createInterval, type Interval } from '@/utils/interval';
import { getOpenInterval } from '@/utils/openingHours';
import {
  type BookingActor,
  type DayAllocations,
  findFreeSlots,
  isFree,
  listBookableSlots,
  listDurations,
  listOccupiedIntervals,
  listSlots,
} from '@/utils/slots';
import { toEpochMs } from '@/utils/time';

import { type BookingSlot, getSlotInterval, hasSameTimeAndCourt } from './bookingForm';

const NEAREST_SLOT_COUNT = 4;

export interface SlotContext extends BookingActor {
  facility: Facility;
  courts: readonly Court[];
  /** What holds time on the slot's date, apart from the booking being edited. */
  allocations: DayAllocations;
}

/** The server's error codes for the same rules. */
export type SlotProblem =
  | 'slot_conflict'
  | 'court_inactive'
  | 'outside_opening_hours'
  | 'slot_misaligned'
  | 'invalid_duration'
  | 'booking_in_past'
  | 'booking_too_far_ahead';

export function isCourtFree(context: SlotContext, courtId: string, interval: Interval): boolean {
  return isFree(interval, listOccupiedIntervals(context.allocations, courtId));
}

/**
 * Returns why `slot` cannot be saved. A booking that keeps its `originalSlot` stays valid when time
 * passes or the facility's settings change.
 */
export function findSlotProblem(
  context: SlotContext,
  slot: BookingSlot,
  originalSlot?: BookingSlot,
): SlotProblem | null {
  const { facility, courts } = context;
  const interval = getSlotInterval(slot);
  if (!interval) return null;
  if (!isCourtFree(context, slot.courtId, interval)) return 'slot_conflict';
  if (originalSlot && hasSameTimeAndCourt(slot, originalSlot)) return null;

  const hasStart = ({ start }: Interval): boolean => start === interval.start;
  const openInterval = getOpenInterval(facility, slot.date);
  if (!courts.some((court) => court.id === slot.courtId && isCourtActive(court))) {
    return 'court_inactive';
  }
  if (!openInterval || !containsInterval(openInterval, interval)) return 'outside_opening_hours';
  if (!listSlots(facility, slot.date).some(hasStart)) return 'slot_misaligned';
  if (!listDurations(facility.slotMinutes).includes(slot.durationMinutes))
    return 'invalid_duration';
  // A game in progress can be extended or change court, although its first slot has ended.
  const isInProgress = slot.start === originalSlot?.start && interval.end > toEpochMs(context.now);
  if (!isInProgress && !listBookableSlots(facility, slot.date, context).some(hasStart)) {
    return interval.start < toEpochMs(context.now) ? 'booking_in_past' : 'booking_too_far_ahead';
  }
  return null;
}

/** Tells whether the slot would end by closing time and before the court's next allocation. */
export function canFitDuration(
  context: SlotContext,
  slot: BookingSlot,
  durationMinutes: number,
): boolean {
  if (slot.start === null) return true;
  const interval = createInterval(slot.start, durationMinutes);
  const closingTime = getOpenInterval(context.facility, slot.date)?.end ?? -Infinity;
  return interval.end <= closingTime && isCourtFree(context, slot.courtId, interval);
}

export interface CourtStart {
  court: Court;
  start: number;
}

/** Lists the starts from now on where the slot's duration fits, on each of `courts`. */
export function listUpcomingStarts(
  context: SlotContext,
  courts: readonly Court[],
  { date, durationMinutes }: Pick<BookingSlot, 'date' | 'durationMinutes'>,
): CourtStart[] {
  return courts.flatMap((court) =>
    findFreeSlots({ ...context, isOwner: false, date, durationMinutes, courtId: court.id }).map(
      ({ start }) => ({ court, start }),
    ),
  );
}

/** Lists the closest free alternatives for the same sport, the slot's own court first on a tie. */
export function findNearestStarts(context: SlotContext, slot: BookingSlot): CourtStart[] {
  const courts = listActiveCourts(context.courts).filter(({ sports }) =>
    sports.includes(slot.sport),
  );
  const getDistance = ({ start }: CourtStart): number => Math.abs(start - (slot.start ?? 0));
  const isSameCourt = ({ court }: CourtStart): boolean => court.id === slot.courtId;
  return listUpcomingStarts(context, courts, slot)
    .filter((candidate) => !isSameCourt(candidate) || candidate.start !== slot.start)
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) ||
        Number(isSameCourt(second)) - Number(isSameCourt(first)),
    )
    .slice(0, NEAREST_SLOT_COUNT);
}

/** Returns the first of `preferredSports` that `court` offers, or else the court's first sport. */
export function chooseSport(
  court: Court,
  preferredSports: readonly (string | undefined)[],
): string {
  return (
    preferredSports.find((sport) => sport !== undefined && court.sports.includes(sport)) ??
    court.sports[0] ??
    ''
  );
}
