import { type Instant, MINUTE_MS, toEpochMs } from './time';

/** A half-open interval in epoch milliseconds: `start` is included and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

export function toInterval(period: { startsAt: Instant; endsAt: Instant }): Interval {
  return { start: toEpochMs(period.startsAt), end: toEpochMs(period.endsAt) };
}

export function createInterval(start: number, durationMinutes: number): Interval {
  return { start, end: start + durationMinutes * MINUTE_MS };
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}
