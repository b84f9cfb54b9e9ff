import common from './pt-BR/common';

/** Weekday numbers (0 is Sunday) in display order. */
export const WEEKDAYS_FROM_MONDAY: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

/** Returns "seg" (`short`) or "Segunda" (`long`) for `weekday` 1. */
export function getWeekdayName(weekday: number, length: 'short' | 'long'): string {
  return common.weekdays[length][weekday] ?? '';
}
