import type { ApiSchema } from '@/api/types';
import { t } from '@/i18n';
import series from '@/i18n/pt-BR/series';
import { getWeekdayName } from '@/i18n/weekdays';
import {
  addDays,
  countDaysBetween,
  formatTimeRange,
  getWeekday,
  type LocalDate,
} from '@/utils/time';

export interface Recurrence {
  intervalWeeks: 1 | 2;
  /** The last date on which a game may fall, or null for an open series. */
  endDate: LocalDate | null;
}

export function getOccurrenceDate(
  startDate: LocalDate,
  intervalWeeks: number,
  index: number,
): LocalDate {
  return addDays(startDate, 7 * intervalWeeks * index);
}

export function countOccurrences(
  startDate: LocalDate,
  intervalWeeks: number,
  endDate: LocalDate,
): number {
  return Math.max(0, Math.floor(countDaysBetween(startDate, endDate) / (7 * intervalWeeks)) + 1);
}

/** Moves the end date along with the start when the new start would leave the series no game. */
export function moveRecurrenceStart(
  recurrence: Recurrence,
  fromDate: LocalDate,
  toDate: LocalDate,
): Recurrence {
  const { endDate } = recurrence;
  if (endDate === null || endDate >= toDate) return recurrence;
  return { ...recurrence, endDate: addDays(endDate, countDaysBetween(fromDate, toDate)) };
}

/** `'Toda quinta'` or `'Quinta, quinzenal'` */
export function formatFrequency(date: LocalDate, intervalWeeks: number): string {
  const weekday = getWeekday(date);
  return intervalWeeks === 1
    ? (series.weekly[weekday] ?? '')
    : t('series:fortnightly', { weekday: getWeekdayName(weekday, 'long') });
}

/** `'Toda quinta · 19:00–20:00'` */
export function formatSeriesSchedule(
  { businessDate, intervalWeeks, startsAt, endsAt }: ApiSchema<'BookingSeries'>,
  timezone: string,
): string {
  return `${formatFrequency(businessDate, intervalWeeks)} · ${formatTimeRange(startsAt, endsAt, timezone)}`;
}
