import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatDayMonth,
  formatMonth,
  formatWeekdayDate,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from '@/utils/time';

export const PERIOD_TYPES = ['day', 'week', 'month', 'custom'] as const;
const DEFAULT_CUSTOM_DAY_COUNT = 30;
const MAX_PERIOD_MONTHS = 36;

export type PeriodType = (typeof PERIOD_TYPES)[number];

/** Business dates, both included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface ReportPeriod extends DateRange {
  type: PeriodType;
}

/** Returns the period of `type` that contains `date`. A custom period ends on `date`. */
export function createPeriod(type: PeriodType, date: LocalDate): ReportPeriod {
  switch (type) {
    case 'day':
      return { type, from: date, to: date };
    case 'week':
      return { type, from: getWeekStart(date), to: addDays(getWeekStart(date), 6) };
    case 'month':
      return { type, from: getMonthStart(date), to: getMonthEnd(date) };
    case 'custom':
      return { type, from: addDays(date, 1 - DEFAULT_CUSTOM_DAY_COUNT), to: date };
  }
}

/** Returns the date of `range` that is nearest to `today`. */
export function getNearestDate({ from, to }: DateRange, today: LocalDate): LocalDate {
  if (today < from) return from;
  return today > to ? to : today;
}

/** Moves by the period's own length: in months when it is made of whole months, else in days. */
export function shiftPeriod({ type, from, to }: ReportPeriod, step: 1 | -1): ReportPeriod {
  const dayCount = countDaysBetween(from, to) + 1;
  if (from !== getMonthStart(from) || to !== getMonthEnd(to)) {
    return { type, from: addDays(from, step * dayCount), to: addDays(to, step * dayCount) };
  }
  const monthCount = getMonthIndex(to) - getMonthIndex(from) + 1;
  return {
    type,
    from: addMonths(from, step * monthCount),
    to: getMonthEnd(addMonths(to, step * monthCount)),
  };
}

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Returns the last date of the longest report that starts on `from`. */
export function getLatestEndDate(from: LocalDate): LocalDate {
  return addDays(addMonths(from, MAX_PERIOD_MONTHS), -1);
}

/** `'04/01 – 10/01/2027'`, with both years when they differ, or one date for a single day. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDayMonth(from) : formatDate(from)} – ${formatDate(to)}`;
}

export function formatReportPeriod(period: ReportPeriod): string {
  if (period.type === 'day') return formatWeekdayDate(period.from, 'short');
  return period.type === 'month' ? formatMonth(period.from) : formatDateRange(period);
}
