import type { Court } from '@/api/types';
import { listActiveCourts } from '@/features/calendar/activeCourts';
import { getBusinessDate } from '@/utils/openingHours';
import { listDurations, type SlotSettings } from '@/utils/slots';
import { type Instant, isLocalDate, type LocalDate, toEpochMs } from '@/utils/time';

import type { BookingSlot } from './bookingForm';
import { canFitDuration, chooseSport, listUpcomingStarts, type SlotContext } from './slotRules';

const DEFAULT_DURATION_MINUTES = 60;

/** Route parameters, which a deep link can fill with anything. */
export interface SlotParams {
  date?: string;
  courtId?: string;
  startsAt?: string;
  durationMinutes?: string;
  sport?: string;
}

function parseStart({ startsAt }: SlotParams): number | null {
  const start = toEpochMs(startsAt ?? '');
  return Number.isNaN(start) ? null : start;
}

export function getInitialDate(
  facility: SlotSettings,
  params: SlotParams,
  now: Instant,
): LocalDate {
  const start = parseStart(params);
  if (start === null && isLocalDate(params.date)) return params.date;
  return getBusinessDate(facility, start ?? now);
}

/**
 * Fills in what `params` leave out: the earliest free time, an hour when it fits, and a sport of the
 * court. Returns null when the facility has no active court.
 */
export function getInitialSlot(
  context: SlotContext,
  params: SlotParams,
  options: { isDayCached: boolean; preferredSports: readonly string[] },
): BookingSlot | null {
  const { facility } = context;
  const date = getInitialDate(facility, params, context.now);
  const sports = [params.sport, ...options.preferredSports];
  const courts = listCandidateCourts(context.courts, params.courtId, sports);
  const requestedDuration = listDurations(facility.slotMinutes).find(
    (minutes) => minutes === Number(params.durationMinutes),
  );
  const durationMinutes = requestedDuration ?? DEFAULT_DURATION_MINUTES;

  const requestedStart = parseStart(params);
  const [earliest] =
    requestedStart === null && options.isDayCached
      ? listUpcomingStarts(context, courts, { date, durationMinutes }).sort(
          (first, second) => first.start - second.start,
        )
      : [];
  const court = earliest?.court ?? courts[0];
  if (!court) return null;

  const slot = {
    date,
    start: requestedStart ?? earliest?.start ?? null,
    durationMinutes,
    courtId: court.id,
    sport: chooseSport(court, sports),
  };
  return requestedDuration || canFitDuration(context, slot, durationMinutes)
    ? slot
    : { ...slot, durationMinutes: facility.slotMinutes };
}

/** Returns the requested court, else the courts that offer one of `sports`, else all. */
function listCandidateCourts(
  courts: readonly Court[],
  courtId: string | undefined,
  sports: readonly (string | undefined)[],
): Court[] {
  const activeCourts = listActiveCourts(courts);
  return (
    [
      activeCourts.filter((court) => court.id === courtId),
      activeCourts.filter((court) => court.sports.some((sport) => sports.includes(sport))),
    ].find((candidates) => candidates.length > 0) ?? activeCourts
  );
}
