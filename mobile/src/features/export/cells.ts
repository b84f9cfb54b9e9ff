import type { CellObject } from 'xlsx';

import { t } from '@/i18n';
import {
  countDaysBetween,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/utils/time';

/**
 * Spreadsheets store a date as the days since this one. The serial numbers are computed here
 * because xlsx converts a `Date` through the phone's time zone, and is 28 seconds off in São Paulo.
 */
const SERIAL_EPOCH = '1899-12-30';

/** Null is an empty cell. */
export type Cell = CellObject | null;

/** The text format keeps a value such as `=1+1` from becoming a formula when the cell is edited. */
export function toTextCell(text: string | null | undefined): Cell {
  if (!text) return null;
  // The file format reads `_x0041_` as an escaped "A", and xlsx does not escape the underscore.
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: '@' };
}

export function toBooleanCell(value: boolean): Cell {
  return toTextCell(t(value ? 'export:yes' : 'export:no'));
}

export function toNumberCell(value: number): Cell {
  return { t: 'n', v: value };
}

export function toMoneyCell(cents: number | null): Cell {
  return cents === null ? null : { t: 'n', v: cents / 100, z: '"R$" #,##0.00' };
}

export function toDateCell(date: LocalDate | null): Cell {
  if (date === null) return null;
  return { t: 'n', v: countDaysBetween(SERIAL_EPOCH, date), z: 'dd/mm/yyyy' };
}

/** `time` is `HH:mm`. */
export function toTimeCell(time: string): Cell {
  return { t: 'n', v: parseTimeOfDay(time) / MINUTES_PER_DAY, z: 'hh:mm' };
}

export function toDateTimeCell(instant: Instant | null, timezone: string): Cell {
  if (instant === null) return null;
  const dayCount = countDaysBetween(SERIAL_EPOCH, toLocalDate(instant, timezone));
  const dayFraction = getMinuteOfDay(instant, timezone) / MINUTES_PER_DAY;
  return { t: 'n', v: dayCount + dayFraction, z: 'dd/mm/yyyy hh:mm' };
}
