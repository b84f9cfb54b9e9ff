import * as v from 'valibot';

import { t } from '@/i18n';
import type { Interval } from '@/utils/interval';
import {
  DAY_MS,
  formatTime,
  type LocalDate,
  parseTimeOfDay,
  toInstant,
  toLocalDate,
} from '@/utils/time';

const MAX_BLOCK_DAYS = 366;
export const MAX_REASON_LENGTH = 120;

/** Calendar dates and `HH:mm` times on the facility's wall clock. */
export interface BlockPeriod {
  startDate: LocalDate;
  startTime: string;
  endDate: LocalDate;
  endTime: string;
}

export function toBlockPeriod({ start, end }: Interval, timezone: string): BlockPeriod {
  return {
    startDate: toLocalDate(start, timezone),
    startTime: formatTime(start, timezone),
    endDate: toLocalDate(end, timezone),
    endTime: formatTime(end, timezone),
  };
}

export function toBlockInterval(period: BlockPeriod, timezone: string): Interval {
  return {
    start: toInstant(period.startDate, parseTimeOfDay(period.startTime), timezone),
    end: toInstant(period.endDate, parseTimeOfDay(period.endTime), timezone),
  };
}

/** Applies `changes` to the start, and moves the end along when the start would reach it. */
export function moveBlockStart(
  period: BlockPeriod,
  changes: Partial<Pick<BlockPeriod, 'startDate' | 'startTime'>>,
  timezone: string,
): BlockPeriod {
  const previous = toBlockInterval(period, timezone);
  const { start } = toBlockInterval({ ...period, ...changes }, timezone);
  const end = start < previous.end ? previous.end : previous.end + (start - previous.start);
  return toBlockPeriod({ start, end }, timezone);
}

export interface BlockFormValues {
  courtId: string;
  period: BlockPeriod;
  reason: string;
}

export function createBlockSchema(timezone: string): v.GenericSchema<BlockFormValues> {
  const getLengthMs = (period: BlockPeriod): number => {
    const { start, end } = toBlockInterval(period, timezone);
    return end - start;
  };
  return v.object({
    courtId: v.string(),
    period: v.pipe(
      v.object({
        startDate: v.string(),
        startTime: v.string(),
        endDate: v.string(),
        endTime: v.string(),
      }),
      v.check((period) => getLengthMs(period) > 0, t('blocks:endBeforeStart')),
      v.check(
        (period) => getLengthMs(period) <= MAX_BLOCK_DAYS * DAY_MS,
        t('blocks:tooLong', { dayCount: MAX_BLOCK_DAYS }),
      ),
    ),
    reason: v.pipe(v.string(), v.trim()),
  });
}
