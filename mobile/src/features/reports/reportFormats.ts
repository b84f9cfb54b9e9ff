import { t } from '@/i18n';
import { getWeekdayName } from '@/i18n/weekdays';
import {
  formatDayMonth,
  formatDuration,
  formatMonth,
  formatTimeOfDay,
  formatWeekdayDate,
  getDayOfMonth,
  getWeekday,
} from '@/utils/time';

import { formatDateRange } from './reportPeriod';
import type { HeatmapCell, SubPeriod, SubPeriodUnit } from './reportTypes';

/** 1234.5 with one `decimalCount` → `'1.234,5'` */
export function formatNumber(value: number, decimalCount = 0): string {
  return value.toLocaleString('pt-BR', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** 0.2 → `'20,0%'`; null, a rate with nothing to divide by, → `'—'`. */
export function formatRate(rate: number | null, decimalCount = 1): string {
  return rate === null ? '—' : `${formatNumber(rate * 100, decimalCount)}%`;
}

/** 90 → `'1h30'`, 0 → `'0h'`, 90_000 → `'1.500h'` */
export function formatHours(minutes: number): string {
  if (minutes === 0) return '0h';
  return formatDuration(minutes).replace(/^\d+(?=h)/, (hours) => formatNumber(Number(hours)));
}

export function formatBookingCount(count: number): string {
  return t('reports:bookingCount', { count, formattedCount: formatNumber(count) });
}

/** `'Terça, 19:00'`. An hour after midnight keeps the weekday on which the opening hours began. */
export function formatHourOfWeek({ weekday, hour }: HeatmapCell): string {
  return t(hour < 24 ? 'reports:hourOfWeek' : 'reports:hourAfterMidnight', {
    weekday: getWeekdayName(weekday, 'long'),
    time: formatTimeOfDay(hour * 60),
  });
}

export function formatBookedTime({ bookedMinutes, openMinutes }: HeatmapCell): string {
  return t('reports:bookedOfOpen', {
    booked: formatHours(bookedMinutes),
    open: formatHours(openMinutes),
  });
}

export function formatAxisHour(hour: number): string {
  return `${hour % 24}h`;
}

export function formatSubPeriod(subPeriod: SubPeriod, unit: SubPeriodUnit): string {
  switch (unit) {
    case 'hour': {
      const startMinute = (subPeriod.hour ?? 0) * 60;
      return `${formatTimeOfDay(startMinute)}–${formatTimeOfDay(startMinute + 60)}`;
    }
    case 'day':
      return formatWeekdayDate(subPeriod.from);
    case 'week':
      return formatDateRange(subPeriod);
    case 'month':
      return formatMonth(subPeriod.from);
  }
}

/** The short label under a bar, in a chart of `barCount` bars. */
export function formatAxisLabel(
  subPeriod: SubPeriod,
  unit: SubPeriodUnit,
  barCount: number,
): string {
  const { from, hour } = subPeriod;
  switch (unit) {
    case 'hour':
      return formatAxisHour(hour ?? 0);
    case 'day':
      return barCount <= 7 ? getWeekdayName(getWeekday(from), 'short') : `${getDayOfMonth(from)}`;
    case 'week':
      return formatDayMonth(from);
    case 'month':
      return barCount <= 12
        ? formatMonth(from, 'short')
        : `${formatMonth(from, 'short')}/${from.slice(2, 4)}`;
  }
}
