import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { ApiError, getErrorMessage, useApi } from '@/api';
import { useToast } from '@/components';
import { selectCalendarDate } from '@/features/calendar/useSelectedDate';
import { amountSchema } from '@/features/payments/amountSchema';
import { useSeriesEditor } from '@/features/series';
import { useServices } from '@/services';

import { getSlotInterval, toSlotFields } from './bookingForm';

import type { BookingForm } from './useBookingForm';
import { useBookingWrites, type ValidatedBooking } from './useBookingWrites';

interface BookingSaver {
  save: () => void;
  /** Stays true after a successful save, while the editor closes. */
  isSaving: boolean;

  sheets: ReactNode;
}

/** Validates and saves the form. Every failure keeps the input and says what to do. */
export function useSaveBooking(
  bookingId: string,
  editor: BookingForm,
  onSaved: () => void,
): BookingSaver {
  const { t } = useTranslation('bookingEditor');
  const api = useApi();
  const { haptics } = useServices();
  const showToast = useToast();

  const seriesEditor = useSeriesEditor();
  const { createBooking, updateBooking } = useBookingWrites(seriesEditor);
  const { form, values, price, baseBooking } = editor;

  const [isSaving, setIsSaving] = useState(false);

  function showError(message: string): void {
    showToast({ message, tone: 'error' });
  }

  function validateForm(): ValidatedBooking | null {
    const interval = getSlotInterval(values.slot);
    if (!interval || !price || editor.slotProblem || !values.customerId) {
      showError(t('slot.required'));
      return null;
    }
    if (price.source === 'manual') {
      const [issue] = v.safeParse(amountSchema, values.manualPrice ?? '').issues ?? [];
      if (issue) {
        form.setError('manualPrice', { message: issue.message }, { shouldFocus: true });
        return null;
      }
    }
    if (price.cents === null) return null;
    return {
      values,
      customerId: values.customerId,
      slotFields: toSlotFields(values.slot, interval),
      priceFields: price.fields,
      shownPriceCents: price.cents,
    };
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) return showError(getErrorMessage(error));
    switch (error.code) {
      case 'slot_conflict':
      case 'price_changed':
      case 'manual_price_required':
        return editor.setRefusal({
          code: error.code,
          slot: values.slot,
          priceCents: error.problem?.priceCents ?? null,
        });
      case 'version_conflict':
        return api
          .get('/bookings/{id}', { path: { id: bookingId } })
          .then(editor.rebaseOnto, (loadError) => showError(getErrorMessage(loadError)));
      default:
        return showError(getErrorMessage(error));
    }
  }

  async function submitForm(): Promise<void> {
    const submission = validateForm();
    if (!submission) return haptics.notifyError();
    setIsSaving(true);
    try {
      const outcome = await (baseBooking
        ? updateBooking(baseBooking, submission)
        : createBooking(bookingId, submission));
      if (outcome === 'dismissed') return setIsSaving(false);
      if (outcome !== 'savedSeries') {
        showToast({ message: t(outcome === 'queued' ? 'queuedToast' : 'savedToast') });
      }
      haptics.notifySuccess();
      selectCalendarDate(values.slot.date);
      onSaved();
    } catch (error) {
      haptics.notifyError();
      await handleFailure(error);
      setIsSaving(false);
    }
  }

  return {
    save: () => void form.handleSubmit(submitForm)(),
    isSaving,

    sheets: seriesEditor.sheets,
  };
}
