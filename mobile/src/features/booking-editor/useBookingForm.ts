import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Booking, CreateCustomerRequest, Customer } from '@/api/types';
import { moveRecurrenceStart } from '@/features/series';
import { useFacilityConfig } from '@/sync';
import { formatAmount, parseMoney } from '@/utils/money';
import { type PriceQuote, quotePrice } from '@/utils/priceQuote';

import {
  type BookingFormValues,
  type BookingSlot,
  getSavedFormValues,
  getSlotInterval,
  isSameSlot,
} from './bookingForm';
import { type BookingPrice, canEnterPrice, resolvePrice } from './bookingPrice';
import { chooseSport, findSlotProblem, type SlotProblem } from './slotRules';
import { rebaseFormValues } from './staleEdit';
import { type DaySlotContext, useSlotContext } from './useSlotContext';

/** What the server said about a slot, which the cache may not show yet. */
export interface SlotRefusal {
  code: 'slot_conflict' | 'price_changed' | 'manual_price_required';
  slot: BookingSlot;
  priceCents: number | null;
}

export interface BookingFormOptions {
  bookingId: string;
  initialValues: BookingFormValues;
  /** The stored booking that the form edits. */
  savedBooking?: Booking;
  isQueued?: boolean;
}

export interface BookingForm {
  form: UseFormReturn<BookingFormValues>;
  values: BookingFormValues;
  context: DaySlotContext;
  /** The version of the stored booking that the form's changes apply to. */
  baseBooking: Booking | undefined;
  /** The version that the form applied to before someone else changed the booking. */
  staleBooking: Booking | undefined;
  slotProblem: SlotProblem | null;
  refusal: SlotRefusal | null;
  quote: PriceQuote | null;
  price: BookingPrice | null;
  canOverridePrice: boolean;
  /** A manual price that a change of slot dropped, which the user may restore. */
  droppedPriceCents: number | null;
  changeSlot: (changes: Partial<BookingSlot>) => void;
  selectCustomer: (customer: Customer) => void;
  selectNewCustomer: (customer: CreateCustomerRequest) => void;
  setManualPrice: (cents: number | null) => void;
  setRefusal: (refusal: SlotRefusal | null) => void;
  rebaseOnto: (latest: Booking) => void;
  dismissStaleBooking: () => void;
}

const AS_USER_CHANGE = { shouldDirty: true };

export function useBookingForm(options: BookingFormOptions): BookingForm {
  const { initialValues } = options;
  const { facility, courts, priceIntervals } = useFacilityConfig();
  const form = useForm({ defaultValues: initialValues });
  const values = useWatch({ control: form.control }) as BookingFormValues;
  const { slot } = values;
  const context = useSlotContext(slot.date, options.bookingId);

  const [versions, setVersions] = useState<{ stale?: Booking; latest?: Booking }>({});
  const [lastRefusal, setRefusal] = useState<SlotRefusal | null>(null);
  const [lastManualCents, setLastManualCents] = useState<number | null>(null);
  const [isSportChosen, setIsSportChosen] = useState(false);

  const baseBooking = versions.latest ?? options.savedBooking;
  const savedSlot = baseBooking && getSavedFormValues(baseBooking).slot;
  const originalSlot = savedSlot ?? (options.isQueued ? initialValues.slot : undefined);
  const refusal = lastRefusal && isSameSlot(lastRefusal.slot, slot) ? lastRefusal : null;

  const interval = getSlotInterval(slot);
  const quote =
    interval && quotePrice({ priceIntervals, timezone: facility.timezone, ...slot, ...interval });
  const hasServerPrice = refusal !== null && refusal.code !== 'slot_conflict';
  const priceInputs = {
    storedCents: savedSlot && isSameSlot(savedSlot, slot) ? baseBooking?.priceCents : undefined,
    calculatedCents: hasServerPrice ? refusal.priceCents : (quote?.totalCents ?? null),
    manualPrice: values.manualPrice,
    isOwner: context.isOwner,
  };
  const price = quote && resolvePrice(priceInputs);
  const canOverridePrice = price !== null && canEnterPrice(priceInputs);
  const storedManualCents = baseBooking?.priceOverridden ? baseBooking.priceCents : null;
  const offersDroppedPrice =
    canOverridePrice && values.manualPrice === null && price?.source !== 'stored';

  function changeSlot(changes: Partial<BookingSlot>): void {
    const nextSlot = { ...slot, ...changes };
    const court = courts.find(({ id }) => id === nextSlot.courtId);
    if (court && court.id !== slot.courtId) nextSlot.sport = chooseSport(court, [slot.sport]);
    if (changes.sport) setIsSportChosen(true);
    if (isSameSlot(nextSlot, slot)) return;
    if (values.manualPrice !== null) {
      setLastManualCents(parseMoney(values.manualPrice));
      form.setValue('manualPrice', null, AS_USER_CHANGE);
    }
    form.clearErrors('manualPrice');
    form.setValue('slot', nextSlot, AS_USER_CHANGE);
    if (values.recurrence) {
      form.setValue('recurrence', moveRecurrenceStart(values.recurrence, slot.date, nextSlot.date));
    }
  }

  function selectCustomer(customer: Customer): void {
    const { newCustomer } = initialValues;
    form.setValue('newCustomer', newCustomer?.id === customer.id ? newCustomer : null);
    form.setValue('customerId', customer.id, AS_USER_CHANGE);
    const court = courts.find(({ id }) => id === slot.courtId);
    // A sport other than the court's default was requested by whoever opened the editor.
    if (court && !originalSlot && !isSportChosen && slot.sport === chooseSport(court, [])) {
      changeSlot({ sport: chooseSport(court, customer.preferredSports) });
    }
  }

  return {
    form,
    values,
    context,
    baseBooking,
    staleBooking: versions.stale,
    slotProblem: findSlotProblem(context, slot, originalSlot),
    refusal,
    quote,
    price,
    canOverridePrice,
    droppedPriceCents: offersDroppedPrice ? (lastManualCents ?? storedManualCents) : null,
    changeSlot,
    selectCustomer,
    selectNewCustomer: (customer) => {
      form.setValue('newCustomer', customer);
      form.setValue('customerId', customer.id, AS_USER_CHANGE);
    },
    setManualPrice: (cents) => {
      setLastManualCents(null);
      form.clearErrors('manualPrice');
      form.setValue('manualPrice', cents === null ? null : formatAmount(cents), AS_USER_CHANGE);
    },
    setRefusal,
    dismissStaleBooking: () => setVersions({ latest: versions.latest }),
    rebaseOnto: (latest) => {
      if (!baseBooking) return;
      const rebasedValues = rebaseFormValues(form.getValues(), baseBooking, latest);
      form.reset(rebasedValues, { keepDefaultValues: true });
      setVersions({ stale: baseBooking, latest });
    },
  };
}
