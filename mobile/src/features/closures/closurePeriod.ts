import type { ApiSchema } from '@/api/types';
import { t } from '@/i18n';
import { createInterval, type Interval, toInterval } from '@/utils/interval';
import { type FacilityHours, getBusinessDate, getOpenInterval } from '@/utils/openingHours';
import { listSlots, type SlotSettings } from '@/utils/slots';
import {
  addDays,
  DAY_MS,
  formatTimeRange,
  formatWeekdayDate,
  formatWeekdayDateTime,
  type Instant,
  type LocalDate,
  MINUTES_PER_DAY,
  toEpochMs,
  toInstant,
  toLocalDate,
} from '@/utils/time';

const MAX_CLOSURE_DAYS = 62;
export const MAX_CLOSURE_DAYS_BACK = 6;

export type PeriodPreset = 'restOfToday' | 'nextTwoHours' | 'tomorrow';
export type ClosureStatus = 'scheduled' | 'active' | 'ended' | 'lifted';

/** Returns the opening hours of `date`, or the whole calendar day when the facility is closed. */
export function getDayPeriod(facility: FacilityHours, date: LocalDate): Interval {
  return (
    getOpenInterval(facility, date) ??
    createInterval(toInstant(date, 0, facility.timezone), MINUTES_PER_DAY)
  );
}

/** Lists the usual periods, the most likely first. Today's start with the slot in progress. */
export function listPeriodPresets(
  facility: SlotSettings,
  now: Instant,
): { preset: PeriodPreset; period: Interval }[] {
  const today = getBusinessDate(facility, now);
  const tomorrow = {
    preset: 'tomorrow',
    period: getDayPeriod(facility, addDays(today, 1)),
  } as const;
  const currentSlot = listSlots(facility, today).find((slot) => slot.end > toEpochMs(now));
  if (!currentSlot) return [tomorrow];

  const restOfToday = { start: currentSlot.start, end: getDayPeriod(facility, today).end };
  const nextTwoHours = createInterval(currentSlot.start, 120);
  return [
    { preset: 'restOfToday', period: restOfToday },
    ...(nextTwoHours.end < restOfToday.end
      ? [{ preset: 'nextTwoHours', period: nextTwoHours } as const]
      : []),
    tomorrow,
  ];
}

/** Returns the message for an invalid `period`, or undefined when it is valid. */
export function validatePeriod({ start, end }: Interval): string | undefined {
  if (end <= start) return t('closures:form.endBeforeStart');
  if (end - start > MAX_CLOSURE_DAYS * DAY_MS)
    return t('closures:form.periodTooLong', { max: MAX_CLOSURE_DAYS });
  return undefined;
}

type ClosureTimes = Pick<ApiSchema<'CourtClosure'>, 'startsAt' | 'endsAt' | 'liftedAt'>;

export function getClosureStatus(closure: ClosureTimes, now: Instant): ClosureStatus {
  const { start, end } = toInterval(closure);
  if (closure.liftedAt) return 'lifted';
  if (toEpochMs(now) < start) return 'scheduled';
  return toEpochMs(now) < end ? 'active' : 'ended';
}

/** A current closure still blocks time to come, so it can be lifted. */
export function isClosureCurrent(closure: ClosureTimes, now: Instant): boolean {
  return ['scheduled', 'active'].includes(getClosureStatus(closure, now));
}

/** `'Qua, 13/01/2027 · 18:00–23:00'`, or both dates when the period lasts a day or more. */
export function formatClosurePeriod({ start, end }: Interval, timezone: string): string {
  if (end - start < DAY_MS) {
    return `${formatWeekdayDate(toLocalDate(start, timezone), 'short')} · ${formatTimeRange(start, end, timezone)}`;
  }
  return t('closures:period', {
    start: formatWeekdayDateTime(start, timezone),
    end: formatWeekdayDateTime(end, timezone),
  });
}
