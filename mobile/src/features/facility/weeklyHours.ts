import type { ApiSchema } from '@/api/types';
import { t } from '@/i18n';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';
import { toMinuteRange } from '@/utils/openingHours';
import { MINUTES_PER_DAY, parseTimeOfDay } from '@/utils/time';

type OpeningHours = ApiSchema<'OpeningHours'>;

/** One weekday in the form. A closed day keeps its times, for when it is opened again. */
export interface DayHours extends OpeningHours {
  isOpen: boolean;
}

const DEFAULT_TIMES = { open: '08:00', close: '22:00' };

export const DEFAULT_WEEKLY_HOURS: DayHours[] = WEEKDAYS_FROM_MONDAY.map((weekday) => ({
  weekday,
  ...DEFAULT_TIMES,
  isOpen: true,
}));

export function toWeeklyHours(openingHours: readonly OpeningHours[]): DayHours[] {
  return DEFAULT_WEEKLY_HOURS.map((day) => {
    const hours = openingHours.find(({ weekday }) => weekday === day.weekday);
    return { ...day, ...hours, isOpen: hours !== undefined };
  });
}

export function toOpeningHours(days: readonly DayHours[]): OpeningHours[] {
  return days
    .filter((day) => day.isOpen)
    .map(({ weekday, open, close }) => ({ weekday, open, close }));
}

export function copyDayHours(
  days: readonly DayHours[],
  source: DayHours,
  targetWeekdays: readonly number[],
): DayHours[] {
  return days.map((day) =>
    targetWeekdays.includes(day.weekday) ? { ...source, weekday: day.weekday } : day,
  );
}

/** Returns how many minutes past midnight `day` stays open; 0 or less when it closes by then. */
function getOvernightMinutes(day: DayHours): number {
  return day.isOpen ? toMinuteRange(day.open, day.close).endMinute - MINUTES_PER_DAY : 0;
}

export function isOpenPastMidnight(day: DayHours): boolean {
  return getOvernightMinutes(day) > 0;
}

export function formatDayHours(day: DayHours): string {
  if (!day.isOpen) return t('facility:hours.closed');
  if (day.open === '00:00' && day.close === '00:00') return t('facility:hours.allDay');
  return `${day.open}–${day.close}`;
}

/** Returns the message for the first problem in `days`, or null when they are valid. */
export function findWeeklyHoursError(days: readonly DayHours[]): string | null {
  if (!days.some((day) => day.isOpen)) return t('facility:hours.noOpenDay');

  for (const day of days) {
    const nextDay = days.find(({ weekday }) => weekday === (day.weekday + 1) % 7);
    if (nextDay?.isOpen && getOvernightMinutes(day) > parseTimeOfDay(nextDay.open)) {
      return t('facility:hours.overlap', {
        weekday: getWeekdayName(day.weekday, 'long'),
        close: day.close,
        open: nextDay.open,
      });
    }
  }
  return null;
}
