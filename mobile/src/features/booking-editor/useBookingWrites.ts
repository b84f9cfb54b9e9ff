import { useApi } from '@/api';
import type { Booking, CreateCustomerRequest } from '@/api/types';
import { useUpdateBooking } from '@/features/bookings/useBookingWrite';
import type { useSeriesEditor } from '@/features/series';
import { useBookingQueue, useWrite } from '@/sync';

import {
  type BookingFormValues,
  getSavedFormValues,
  isSameSlot,
  type SlotFields,
} from './bookingForm';
import type { PriceFields } from './bookingPrice';

export type SaveOutcome = 'saved' | 'queued' | 'savedSeries' | 'dismissed';

/** A form that passed validation. */
export interface ValidatedBooking {
  values: BookingFormValues;
  customerId: string;
  slotFields: SlotFields;
  priceFields: PriceFields;
  shownPriceCents: number;
}

interface BookingWrites {
  createBooking: (id: string, submission: ValidatedBooking) => Promise<SaveOutcome>;
  updateBooking: (base: Booking, submission: ValidatedBooking) => Promise<SaveOutcome>;
}

/** Sends a submission to the queue, the booking or its series. Refusals are thrown. */
export function useBookingWrites(seriesEditor: ReturnType<typeof useSeriesEditor>): BookingWrites {
  const api = useApi();
  const { submitBooking } = useBookingQueue();
  const customerCreation = useWrite({
    mutationFn: (body: CreateCustomerRequest) => api.post('/customers', { body }),
    getChanges: (customer) => ({ customers: [customer] }),
  });
  const bookingUpdate = useUpdateBooking();

  async function createBooking(id: string, submission: ValidatedBooking): Promise<SaveOutcome> {
    const { values, customerId, slotFields, priceFields } = submission;
    const fields = { id, customerId, ...slotFields, ...priceFields, note: values.note.trim() };
    const newCustomer = values.newCustomer ?? undefined;
    if (values.recurrence) {
      const series = { ...fields, ...values.recurrence };
      const outcome = await seriesEditor.createSeries(series, newCustomer);
      return outcome === 'saved' ? 'savedSeries' : outcome;
    }
    const result = await submitBooking({
      booking: { ...fields, status: values.isConfirmed ? 'confirmed' : 'pending' },
      newCustomer,
      businessDate: values.slot.date,
      priceCents: submission.shownPriceCents,
    });
    return result.status;
  }

  async function updateBooking(base: Booking, submission: ValidatedBooking): Promise<SaveOutcome> {
    const { values, customerId, slotFields } = submission;
    const note = values.note.trim();
    const isSlotChanged = !isSameSlot(values.slot, getSavedFormValues(base).slot);
    const isCustomerChanged = customerId !== base.customerId;
    const noteChange = note === base.note ? {} : { note };

    // A null `priceCents` makes the server recalculate the price of an unchanged slot.
    const isPriceReset = !isSlotChanged && submission.priceFields.expectedPriceCents !== undefined;
    const priceFields = { ...submission.priceFields, ...(isPriceReset && { priceCents: null }) };

    // A series belongs to one customer, so a change of customer applies to this occurrence alone.
    const mayChangeSeries = isSlotChanged || priceFields.priceCents !== undefined;
    if (base.seriesId && mayChangeSeries && !isCustomerChanged) {
      const scope = await seriesEditor.askScope();
      if (scope === null) return 'dismissed';
      if (scope === 'following') {
        const changes = { ...slotFields, ...priceFields, ...noteChange };
        const outcome = await seriesEditor.updateFollowing(base, changes);
        return outcome === 'saved' ? 'savedSeries' : outcome;
      }
    }

    const changes = {
      ...(isSlotChanged && slotFields),
      ...(isCustomerChanged && { customerId }),
      ...priceFields,
      ...noteChange,
    };
    if (Object.keys(changes).length === 0) return 'saved';
    if (values.newCustomer) await customerCreation.mutateAsync(values.newCustomer);
    await bookingUpdate.mutateAsync({ booking: base, changes });
    return 'saved';
  }

  return { createBooking, updateBooking };
}
