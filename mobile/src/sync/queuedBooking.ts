import type { ApiErrorCode } from '@/api/errors';
import type { Booking, CreateBookingRequest, CreateCustomerRequest, Customer } from '@/api/types';
import type { LocalDate } from '@/utils/time';

export interface BookingSubmission {
  /** Its `id` is that of a queued booking when the submission replaces one. */
  booking: CreateBookingRequest;
  /** A quick-added customer, created just before the booking. `phone` is in E.164. */
  newCustomer?: CreateCustomerRequest | null;
  businessDate: LocalDate;
  /** The price that the user saw. */
  priceCents: number;
}

export type SubmissionResult = { status: 'saved'; booking: Booking } | { status: 'queued' };

/** A new booking that the server has not stored, as far as the device knows. */
export interface QueuedBooking extends Required<BookingSubmission> {
  id: string;
  createdAt: string;
  /**
   * `sending` lasts from the first request until its outcome is known, across restarts. The server
   * may already hold the booking, so the entry cannot be edited or discarded.
   */
  status: 'queued' | 'sending' | 'rejected';
  rejection: { code: ApiErrorCode; priceCents?: number } | null;
}

/** The quick-added customers of `entries`, shaped like the server's. */
export function listQueuedCustomers(entries: readonly QueuedBooking[]): Customer[] {
  return entries.flatMap(({ newCustomer, createdAt }) =>
    newCustomer
      ? {
          id: newCustomer.id,
          name: newCustomer.name,
          phone: newCustomer.phone,
          email: newCustomer.email ?? null,
          preferredSports: newCustomer.preferredSports ?? [],
          preferredTimes: newCustomer.preferredTimes ?? '',
          notes: newCustomer.notes ?? '',
          createdAt,
          bookingCount: 0,
          cancellationCount: 0,
          noShowCount: 0,
          lastVisitDate: null,
          recentIncidentDates: [],
        }
      : [],
  );
}
