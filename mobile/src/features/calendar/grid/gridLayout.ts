import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { type Interval, toInterval } from '@/utils/interval';
import { getOpenInterval } from '@/utils/openingHours';
import type { SlotSettings } from '@/utils/slots';
import { HOUR_MS, type LocalDate, MINUTE_MS } from '@/utils/time';

import type { ColumnData } from './columns';

const TIME_COLUMN_WIDTH = 44;
const MAX_FITTED_COLUMNS = 4;
/** Half a column stays in view to show that the grid scrolls sideways. */
const VISIBLE_SCROLLED_COLUMNS = 3.5;
const HALF_HOUR_SLOT_HEIGHT = 44;
const HOUR_SLOT_HEIGHT = 72;
const TIME_ABOVE_NOW_MS = 1.5 * HOUR_MS;
const MAX_WINDOW_SHARE_ABOVE_NOW = 0.25;

/** The time that the grid spans, and its dimensions in points. */
export interface GridLayout extends Interval {
  hourHeight: number;
  height: number;
  timeColumnWidth: number;
  columnWidth: number;
  isScrollable: boolean;
  fontScale: number;
}

/**
 * Returns the opening hours of `date`, extended by whole slots to include any booking that was made
 * under earlier hours. Returns null for a closed day without bookings.
 */
export function getGridRange(
  facility: SlotSettings,
  date: LocalDate,
  columns: readonly ColumnData[],
): Interval | null {
  const bookedIntervals = columns
    .flatMap((column) => [
      ...column.bookings,
      ...column.queuedBookings.map(({ booking }) => booking),
    ])
    .map(toInterval);
  const origin = getOpenInterval(facility, date) ?? bookedIntervals[0];
  if (!origin) return null;

  const slotMs = facility.slotMinutes * MINUTE_MS;
  const earliest = Math.min(origin.start, ...bookedIntervals.map(({ start }) => start));
  const latest = Math.max(origin.end, ...bookedIntervals.map(({ end }) => end));
  return {
    start: origin.start - Math.ceil((origin.start - earliest) / slotMs) * slotMs,
    end: origin.start + Math.ceil((latest - origin.start) / slotMs) * slotMs,
  };
}

interface GridLayoutInput extends Interval {
  slotMinutes: number;
  columnCount: number;
  windowWidth: number;
  fontScale: number;
}

export function createGridLayout(input: GridLayoutInput): GridLayout {
  const { start, end, columnCount } = input;
  const fontScale = Math.min(Math.max(input.fontScale, 1), COMPACT_MAX_FONT_SCALE);
  const baseHourHeight = input.slotMinutes === 30 ? 2 * HALF_HOUR_SLOT_HEIGHT : HOUR_SLOT_HEIGHT;
  const hourHeight = Math.round(baseHourHeight * fontScale);
  const timeColumnWidth = Math.round(TIME_COLUMN_WIDTH * fontScale);
  const isScrollable = columnCount > MAX_FITTED_COLUMNS;
  const visibleColumns = isScrollable ? VISIBLE_SCROLLED_COLUMNS : columnCount;
  return {
    start,
    end,
    hourHeight,
    height: ((end - start) / HOUR_MS) * hourHeight,
    timeColumnWidth,
    columnWidth: (input.windowWidth - timeColumnWidth) / visibleColumns,
    isScrollable,
    fontScale,
  };
}

/** Returns the distance of `instant` from the top of the grid, clamped to the grid. */
export function getOffset(layout: GridLayout, instant: number): number {
  const clampedInstant = Math.min(Math.max(instant, layout.start), layout.end);
  return ((clampedInstant - layout.start) / HOUR_MS) * layout.hourHeight;
}

/** Starts the view on a whole hour shortly before `now`, or closer to it in a short window. */
export function getScrollOffsetForNow(
  layout: GridLayout,
  now: number,
  windowHeight: number,
): number {
  const hourStart = Math.floor((now - TIME_ABOVE_NOW_MS) / HOUR_MS) * HOUR_MS;
  const lowestOffset = getOffset(layout, now) - windowHeight * MAX_WINDOW_SHARE_ABOVE_NOW;
  return Math.max(getOffset(layout, hourStart), lowestOffset);
}

export interface Frame {
  top: number;
  height: number;
}

export function getFrame(layout: GridLayout, interval: Interval): Frame {
  const top = getOffset(layout, interval.start);
  return { top, height: getOffset(layout, interval.end) - top };
}
