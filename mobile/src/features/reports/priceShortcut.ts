import { formatTimeOfDay } from '@/utils/time';

import type { HeatmapCell } from './reportTypes';

/** The `/prices/new` parameters of a rule that covers the cell's hour. */
export function getPriceRuleParams(
  { weekday, hour }: Pick<HeatmapCell, 'weekday' | 'hour'>,
  courtId: string | null,
): Record<string, string> {
  // A rule starts on its calendar weekday, which after midnight follows the business date's.
  const calendarWeekday = (weekday + Math.floor(hour / 24)) % 7;
  return {
    weekdays: String(calendarWeekday),
    start: formatTimeOfDay(hour * 60),
    end: formatTimeOfDay((hour + 1) * 60),
    ...(courtId && { courtIds: courtId }),
  };
}
