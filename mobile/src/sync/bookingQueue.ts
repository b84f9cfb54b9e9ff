import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import { getConnectionStatus, type ConnectionStore } from '@/api/connection';
import { createId } from '@/api/createId';
import { ApiError, hasErrorCode } from '@/api/errors';
import type { ApiClient } from '@/api/operations';
import type { Booking } from '@/api/types';
import type { Clock } from '@/services/types';

import type { FacilityCache } from './facilityCache';
import type { BookingSubmission, QueuedBooking, SubmissionResult } from './queuedBooking';
import type { QueueStore } from './queueStore';

interface BookingQueueOptions {
  api: ApiClient;
  cache: FacilityCache;
  clock: Clock;
  connection: ConnectionStore;
  queryClient: QueryClient;
  store: QueueStore;
  /** The signal that aborts when the facility is closed. */
  getSignal(): AbortSignal;
  requestSync(): void;
  handleError(error: unknown): void;
}

/** A `submitBooking` call that is waiting for the server's answer. */
interface PendingSubmission {
  isNewEntry: boolean;
  outcome?: Booking | ApiError;
}

/** True when the server examined the request and did not store it, so a retry is pointless. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    [400, 403, 404, 409, 413, 422].includes(error.status ?? 0) &&
    !hasErrorCode(error, 'membership_required', 'unreachable')
  );
}

function assertEditable(entry: QueuedBooking | null): void {
  if (entry?.status === 'sending') throw new ApiError('booking_being_sent');
}

/**
 * Every new booking goes through this queue, online or not. An entry is sent with the same id until
 * the server answers, and the server stores an id once, so it is neither lost nor duplicated.
 */
export class BookingQueue {
  private readonly pendingSubmissions = new Map<string, PendingSubmission>();

  constructor(private readonly options: BookingQueueOptions) {}

  /** Stores the booking on the device, then tries to send it. Throws the server's refusal. */
  submitBooking = async (submission: BookingSubmission): Promise<SubmissionResult> => {
    const { id } = submission.booking;
    if (this.pendingSubmissions.has(id)) throw new ApiError('booking_being_sent');
    const pending: PendingSubmission = { isNewEntry: true };
    this.pendingSubmissions.set(id, pending);
    try {
      await this.options.store.updateEntry(id, (current) => {
        assertEditable(current);
        pending.isNewEntry = current === null;
        return this.createEntry(submission, current);
      });
      await this.flushQueue();
    } finally {
      this.pendingSubmissions.delete(id);
    }
    if (pending.outcome instanceof ApiError) throw pending.outcome;
    return pending.outcome ? { status: 'saved', booking: pending.outcome } : { status: 'queued' };
  };

  discardBooking = async (id: string): Promise<void> => {
    await this.options.store.updateEntry(id, (current) => {
      assertEditable(current);
      return null;
    });
  };

  /** Erases the personal data of deleted customers. Their entries stay, for the user to resolve. */
  async eraseCustomers(customerIds: readonly string[]): Promise<void> {
    const { store } = this.options;
    for (const { id } of store.listUnsaved()) {
      await store.updateEntry(id, (entry) =>
        entry && customerIds.includes(entry.booking.customerId)
          ? { ...entry, newCustomer: null, booking: { ...entry.booking, note: '' } }
          : entry,
      );
    }
  }

  listUnsent(): QueuedBooking[] {
    return this.options.store.listUnsaved().filter((entry) => entry.status !== 'rejected');
  }

  /** Sends the entries in order. The mutation scope runs one flush at a time. Never rejects. */
  async flushQueue(): Promise<void> {
    if (!this.isOnline() || this.listUnsent().length === 0) return;
    const signal = this.options.getSignal();
    const observer = new MutationObserver(this.options.queryClient, {
      scope: { id: 'bookingQueue' },
      mutationFn: () => this.sendEntries(signal),
    });
    await observer.mutate().catch(this.options.handleError);
    observer.reset();
  }

  /** Settles the entries whose response was lost but whose booking has reached the cache. */
  settleCachedBookings(): void {
    for (const entry of this.listUnsent()) {
      const booking = this.options.cache.findBooking(entry.booking.id);
      if (booking) this.settleAsSaved(entry, booking);
    }
  }

  private isOnline(): boolean {
    return getConnectionStatus(this.options.connection.getState()) === 'online';
  }

  private createEntry(submission: BookingSubmission, current: QueuedBooking | null): QueuedBooking {
    const { booking, businessDate, priceCents } = submission;
    // Each entry carries its quick-added customer, so discarding one cannot orphan another.
    const queuedCustomer = this.options.store
      .listUnsaved()
      .find((entry) => entry.newCustomer?.id === booking.customerId)?.newCustomer;
    // `not_found` can mean that the booking was stored and then deleted, which uses up its id.
    const bookingId =
      current?.rejection?.code === 'not_found' ? createId() : (current?.booking.id ?? booking.id);
    const hasSameStart = current?.booking.startsAt === booking.startsAt;
    return {
      id: booking.id,
      booking: { ...booking, id: bookingId },
      newCustomer: submission.newCustomer ?? queuedCustomer ?? null,
      businessDate,
      priceCents,
      createdAt: hasSameStart ? current.createdAt : this.options.clock.now().toISOString(),
      status: 'queued',
      rejection: null,
    };
  }

  private async sendEntries(signal: AbortSignal): Promise<void> {
    for (const { id } of this.listUnsent()) {
      // An entry that is not sent stays editable.
      if (signal.aborted || !this.isOnline()) return;
      const entry = await this.options.store.updateEntry(id, (current) =>
        current?.status === 'queued' ? { ...current, status: 'sending' } : current,
      );
      if (entry?.status !== 'sending') continue;

      try {
        await this.sendEntry(entry, signal);
      } catch (error) {
        if (isRefusal(error)) await this.settleAsRejected(entry, error);
        // A server fault may be specific to this entry, so it does not hold back the others.
        else if (!hasErrorCode(error, 'internal_error')) throw error;
      }
    }
  }

  private async sendEntry(entry: QueuedBooking, signal: AbortSignal): Promise<void> {
    const { api, cache, requestSync } = this.options;
    const checkpoint = cache.getCheckpoint();
    const customers = entry.newCustomer
      ? [await api.post('/customers', { body: entry.newCustomer, signal })]
      : [];
    // A delayed booking is judged at the time when the user made it.
    const isDelayed = !this.pendingSubmissions.get(entry.id)?.isNewEntry;
    const body = isDelayed ? { ...entry.booking, clientCreatedAt: entry.createdAt } : entry.booking;
    const booking = await api.post('/bookings', { body, signal });

    cache.applyWrite({ customers, bookings: [booking] }, checkpoint);
    this.settleAsSaved(entry, booking);
    requestSync();
  }

  private settleAsSaved({ id }: QueuedBooking, booking: Booking): void {
    const pending = this.pendingSubmissions.get(id);
    if (pending) pending.outcome = booking;
    this.options.store.markSaved(id);
  }

  private async settleAsRejected(entry: QueuedBooking, error: ApiError): Promise<void> {
    const pending = this.pendingSubmissions.get(entry.id);
    const rejection = { code: error.code, priceCents: error.problem?.priceCents ?? undefined };
    // The editor that is waiting still holds a new entry's data, and it never showed success.
    await this.options.store.updateEntry(entry.id, () =>
      pending?.isNewEntry ? null : { ...entry, status: 'rejected', rejection },
    );
    if (pending) pending.outcome = error;
    this.options.requestSync();
  }
}
