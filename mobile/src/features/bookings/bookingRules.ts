import type { Booking, BookingStatus } from '@/api/types';
import { HOUR_MS, type Instant, toEpochMs } from '@/utils/time';

const NEXT_STATUSES: Record<BookingStatus, readonly BookingStatus[]> = {
  pending: ['confirmed', 'cancelled', 'no_show'],
  confirmed: ['completed', 'cancelled', 'no_show'],
  completed: [],
  no_show: [],
  cancelled: [],
};

export function canChangeStatus(booking: Pick<Booking, 'status'>, status: BookingStatus): boolean {
  return NEXT_STATUSES[booking.status].includes(status);
}

/** An active booking is pending or confirmed: it can still be moved, or end in another status. */
export function isActiveBooking(booking: Pick<Booking, 'status'>): boolean {
  return NEXT_STATUSES[booking.status].length > 0;
}

export function hasStarted(booking: Pick<Booking, 'startsAt'>, now: Instant): boolean {
  return toEpochMs(now) >= toEpochMs(booking.startsAt);
}

/** An ended booking that is still confirmed has to be marked completed or no-show. */
export function isAwaitingOutcome(
  booking: Pick<Booking, 'status' | 'endsAt'>,
  now: Instant,
): boolean {
  return booking.status === 'confirmed' && toEpochMs(now) >= toEpochMs(booking.endsAt);
}

/** Returns the last instant, in epoch milliseconds, at which a cancellation is not late. */
export function getCancellationDeadline(
  booking: Pick<Booking, 'startsAt'>,
  cancelNoticeHours: number,
): number {
  return toEpochMs(booking.startsAt) - cancelNoticeHours * HOUR_MS;
}

export function isPastCancellationDeadline(
  booking: Pick<Booking, 'startsAt'>,
  cancelNoticeHours: number,
  now: Instant,
): boolean {
  return toEpochMs(now) > getCancellationDeadline(booking, cancelNoticeHours);
}
