import type { Booking, CreateCustomerRequest } from '@/api/types';
import type { Recurrence } from '@/features/series';
import type { QueuedBooking } from '@/sync';
import { createInterval, type Interval } from '@/utils/interval';
import { formatAmount } from '@/utils/money';
import { countMinutesBetween, type LocalDate, toEpochMs, toIsoString } from '@/utils/time';

export const MAX_NOTE_LENGTH = 500;

/** The fields that decide availability and price. */
export interface BookingSlot {
  /** The business date. */
  date: LocalDate;
  /** Epoch milliseconds, or null until a time is chosen. */
  start: number | null;
  durationMinutes: number;
  courtId: string;
  sport: string;
}

export interface BookingFormValues {
  customerId: string | null;
  /** A quick-added customer, which is created together with the booking. */
  newCustomer: CreateCustomerRequest | null;
  slot: BookingSlot;
  isConfirmed: boolean;
  recurrence: Recurrence | null;
  note: string;
  /** The typed amount, or null when no manual price is being entered. */
  manualPrice: string | null;
}

export type SlotFields = Pick<Booking, 'courtId' | 'sport' | 'startsAt' | 'endsAt'>;

export function getSlotInterval({ start, durationMinutes }: BookingSlot): Interval | null {
  return start === null ? null : createInterval(start, durationMinutes);
}

export function hasSameTimeAndCourt(first: BookingSlot, second: BookingSlot): boolean {
  return (
    first.start === second.start &&
    first.durationMinutes === second.durationMinutes &&
    first.courtId === second.courtId
  );
}

export function isSameSlot(first: BookingSlot, second: BookingSlot): boolean {
  return hasSameTimeAndCourt(first, second) && first.sport === second.sport;
}

function toBookingSlot(fields: SlotFields, date: LocalDate): BookingSlot {
  return {
    date,
    start: toEpochMs(fields.startsAt),
    durationMinutes: countMinutesBetween(fields.startsAt, fields.endsAt),
    courtId: fields.courtId,
    sport: fields.sport,
  };
}

export function toSlotFields({ courtId, sport }: BookingSlot, interval: Interval): SlotFields {
  return {
    courtId,
    sport,
    startsAt: toIsoString(interval.start),
    endsAt: toIsoString(interval.end),
  };
}

export function createFormValues(
  fields: Partial<BookingFormValues> & { slot: BookingSlot },
): BookingFormValues {
  return {
    customerId: null,
    newCustomer: null,
    isConfirmed: false,
    recurrence: null,
    note: '',
    manualPrice: null,
    ...fields,
  };
}

export function getSavedFormValues(booking: Booking): BookingFormValues {
  return createFormValues({
    customerId: booking.customerId,
    slot: toBookingSlot(booking, booking.businessDate),
    note: booking.note,
  });
}

export function getQueuedFormValues(entry: QueuedBooking): BookingFormValues {
  const { booking } = entry;
  return createFormValues({
    customerId: booking.customerId,
    newCustomer: entry.newCustomer,
    slot: toBookingSlot(booking, entry.businessDate),
    isConfirmed: booking.status === 'confirmed',
    note: booking.note ?? '',
    manualPrice: typeof booking.priceCents === 'number' ? formatAmount(booking.priceCents) : null,
  });
}
