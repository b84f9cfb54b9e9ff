import type { Booking } from '@/api/types';

/** Returns the amount that can still be received. A cancelled booking has none. */
export function getBalanceCents(
  booking: Pick<Booking, 'status' | 'priceCents' | 'paidCents'>,
): number {
  return booking.status === 'cancelled' ? 0 : Math.max(0, booking.priceCents - booking.paidCents);
}
