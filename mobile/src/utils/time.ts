import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

import { t } from '@/i18n';
import { getWeekdayName } from '@/i18n/weekdays';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** An RFC 3339 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A calendar date as `YYYY-MM-DD`. These strings sort chronologically. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const DATE_FORMAT = 'YYYY-MM-DD';

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

const utcOffsetCache = new Map<string, number>();

/**
 * `dayjs.tz` goes through Intl, which is slow on Hermes. Brazilian zones have only ever changed
 * their offset on a whole UTC hour, so one conversion serves every instant of that hour.
 */
function getUtcOffsetMs(epochMs: number, timezone: string): number {
  const hourIndex = Math.floor(epochMs / HOUR_MS);
  const cacheKey = `${timezone}:${hourIndex}`;
  let offsetMs = utcOffsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    const hourStart = dayjs(hourIndex * HOUR_MS);
    offsetMs = hourStart.tz(timezone).utcOffset() * MINUTE_MS;
    utcOffsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/**
 * Returns a Date whose UTC fields are the wall clock of `timezone` at `instant`. The functions that
 * run once per grid cell or list row read it directly, which avoids the cost of dayjs's `format`.
 */
function toWallClock(instant: Instant, timezone: string): Date {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getUtcOffsetMs(epochMs, timezone));
}

function toUtcDate(date: Date): LocalDate {
  return date.toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns the epoch milliseconds of `minute` after midnight of `date`; `minute` may exceed 1440. */
export function toInstant(date: LocalDate, minute: number, timezone: string): number {
  const wallClockMs = Date.parse(date) + minute * MINUTE_MS;
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timezone);
  return wallClockMs - getUtcOffsetMs(estimateMs, timezone);
}

/** Returns the calendar date at `instant`. For a booking's day, see `getBusinessDate`. */
export function toLocalDate(instant: Instant, timezone: string): LocalDate {
  return toUtcDate(toWallClock(instant, timezone));
}

export function getMinuteOfDay(instant: Instant, timezone: string): number {
  const wallClock = toWallClock(instant, timezone);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** Minute 0 is Sunday 00:00 in `timezone`. */
export function getMinuteOfWeek(instant: Instant, timezone: string): number {
  return (
    toWallClock(instant, timezone).getUTCDay() * MINUTES_PER_DAY + getMinuteOfDay(instant, timezone)
  );
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((toEpochMs(end) - toEpochMs(start)) / MINUTE_MS);
}

export function isLocalDate(value: unknown): value is LocalDate {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    dayjs.utc(value).format(DATE_FORMAT) === value
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Lists the dates from `from` to `to`, both included. */
export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: LocalDate): number {
  return dayjs.utc(date).date();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return dayjs.utc(date).endOf('month').format(DATE_FORMAT);
}

/** `'19:30'` → 1170 */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** 1170 → `'19:30'`; wraps past midnight. */
export function formatTimeOfDay(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `'13/01/2027'` */
export function formatDate(date: LocalDate): string {
  return dayjs.utc(date).format('DD/MM/YYYY');
}

/** `'13/01'` */
export function formatDayMonth(date: LocalDate): string {
  return dayjs.utc(date).format('DD/MM');
}

/** `'Quarta, 13/01/2027'` (long) or `'Qua, 13/01/2027'` (short) */
export function formatWeekdayDate(date: LocalDate, style: 'short' | 'long' = 'long'): string {
  return `${capitalizeText(getWeekdayName(getWeekday(date), style))}, ${formatDate(date)}`;
}

/** `'Janeiro de 2027'` (long) or `'jan'` (short) */
export function formatMonth(date: LocalDate, style: 'short' | 'long' = 'long'): string {
  const month = dayjs.utc(date).locale('pt-br');
  return style === 'short'
    ? month.format('MMM').toLowerCase()
    : capitalizeText(month.format('MMMM [de] YYYY'));
}

function findRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('calendar:time.yesterday');
    case 0:
      return t('common:today');
    case 1:
      return t('calendar:time.tomorrow');
    default:
      return undefined;
  }
}

/** `'Ontem'`, `'Hoje'`, `'Amanhã'` or `'Quarta, 13/01/2027'` */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return findRelativeDayName(date, today) ?? formatWeekdayDate(date);
}

/** `'19:30'` */
export function formatTime(instant: Instant, timezone: string): string {
  return formatTimeOfDay(getMinuteOfDay(instant, timezone));
}

/** `'19:00–20:30'` */
export function formatTimeRange(start: Instant, end: Instant, timezone: string): string {
  return `${formatTime(start, timezone)}–${formatTime(end, timezone)}`;
}

/** `'13/01/2027 às 19:30'` */
export function formatDateTime(instant: Instant, timezone: string): string {
  const date = formatDate(toLocalDate(instant, timezone));
  return t('calendar:time.dateAtTime', { date, time: formatTime(instant, timezone) });
}

/** `'Qua, 13/01/2027 às 19:30'` */
export function formatWeekdayDateTime(instant: Instant, timezone: string): string {
  const date = formatWeekdayDate(toLocalDate(instant, timezone), 'short');
  return t('calendar:time.dateAtTime', { date, time: formatTime(instant, timezone) });
}

/** `'Hoje às 14:05'`, or `'11/01/2027 às 09:32'` beyond one day from `now` */
export function formatRelativeDateTime(instant: Instant, now: Instant, timezone: string): string {
  const localDate = toLocalDate(instant, timezone);
  const date = findRelativeDayName(localDate, toLocalDate(now, timezone)) ?? formatDate(localDate);
  return t('calendar:time.dateAtTime', { date, time: formatTime(instant, timezone) });
}

/** `'30 min'`, `'1h'` or `'1h30'` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h${String(minutes).padStart(2, '0')}`;
}
