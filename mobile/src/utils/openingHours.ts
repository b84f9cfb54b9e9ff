import type { Interval } from './interval';
import {
  addDays,
  getWeekday,
  type Instant,
  type LocalDate,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  toEpochMs,
  toInstant,
  toLocalDate,
} from './time';

export interface FacilityHours {
  timezone: string;
  openingHours: readonly { weekday: number; open: string; close: string }[];
}

/**
 * Converts `HH:mm` bounds to minutes after midnight. An `end` at or before `start` is on the next
 * day, so `endMinute` may exceed 1440.
 */
export function toMinuteRange(
  start: string,
  end: string,
): { startMinute: number; endMinute: number } {
  const startMinute = parseTimeOfDay(start);
  const endMinute = parseTimeOfDay(end);
  return {
    startMinute,
    endMinute: endMinute <= startMinute ? endMinute + MINUTES_PER_DAY : endMinute,
  };
}

/** Returns the opening hours that begin on `date`, or null when the facility is closed. */
export function getOpenInterval(facility: FacilityHours, date: LocalDate): Interval | null {
  const weekday = getWeekday(date);
  const hours = facility.openingHours.find((candidate) => candidate.weekday === weekday);
  if (!hours) return null;
  const { startMinute, endMinute } = toMinuteRange(hours.open, hours.close);
  return {
    start: toInstant(date, startMinute, facility.timezone),
    end: toInstant(date, endMinute, facility.timezone),
  };
}

/**
 * Returns the date on which the opening hours that contain `instant` began, or the calendar date
 * while the facility is closed. With the current time, this is "today".
 */
export function getBusinessDate(facility: FacilityHours, instant: Instant): LocalDate {
  const calendarDate = toLocalDate(instant, facility.timezone);
  const previousDate = addDays(calendarDate, -1);
  const previousHours = getOpenInterval(facility, previousDate);
  return previousHours && toEpochMs(instant) < previousHours.end ? previousDate : calendarDate;
}
