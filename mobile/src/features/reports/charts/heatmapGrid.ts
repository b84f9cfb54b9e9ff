import { heatmapScale } from '@/constants/theme';
import { WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';

import type { HeatmapCell } from '../reportTypes';

export interface HeatmapGrid {
  hours: number[];
  /** Weekdays with open hours, from Monday. A closed hour's cell is undefined. */
  rows: { weekday: number; cells: (HeatmapCell | undefined)[] }[];
}

export function buildHeatmapGrid(cells: readonly HeatmapCell[]): HeatmapGrid {
  const firstHour = Math.min(...cells.map((cell) => cell.hour));
  const lastHour = Math.max(...cells.map((cell) => cell.hour));
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
  const rows = WEEKDAYS_FROM_MONDAY.map((weekday) => {
    const weekdayCells = cells.filter((cell) => cell.weekday === weekday);
    return { weekday, cells: hours.map((hour) => weekdayCells.find((cell) => cell.hour === hour)) };
  });
  return { hours, rows: rows.filter((row) => row.cells.some(Boolean)) };
}

/** Only an hour without bookings gets the first color; the others split 0 to 100% evenly. */
export function getOccupancyColor(occupancyRate: number | null): string {
  return (
    heatmapScale[Math.ceil((occupancyRate ?? 0) * (heatmapScale.length - 1))] ?? heatmapScale[0]
  );
}
