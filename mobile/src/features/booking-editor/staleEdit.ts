import type { Booking } from '@/api/types';
import { isActiveBooking } from '@/features/bookings/bookingRules';
import { getStatusLabel } from '@/features/bookings/bookingStatus';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';
import { formatDayMonth, formatTimeRange } from '@/utils/time';

import { type BookingFormValues, getSavedFormValues, isSameSlot } from './bookingForm';

const MAX_QUOTED_NOTE_LENGTH = 120;

function truncateNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_QUOTED_NOTE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTED_NOTE_LENGTH).join('') + ellipsis;
}

/** Keeps the fields that the user changed from `base`, and takes the others from `latest`. */
export function rebaseFormValues(
  values: BookingFormValues,
  base: Booking,
  latest: Booking,
): BookingFormValues {
  const baseValues = getSavedFormValues(base);
  const latestValues = getSavedFormValues(latest);
  const keepsSlot = isActiveBooking(latest) && !isSameSlot(values.slot, baseValues.slot);
  return {
    ...values,
    slot: keepsSlot ? values.slot : latestValues.slot,
    customerId: values.customerId === base.customerId ? latest.customerId : values.customerId,
    note: values.note === base.note ? latest.note : values.note,
  };
}

interface ChangeLabels {
  timezone: string;
  getCourtName: (courtId: string) => string;
  getCustomerName: (customerId: string) => string;
}

/** Describes what someone else changed between `base` and `latest`, one line per field. */
export function describeChanges(base: Booking, latest: Booking, labels: ChangeLabels): string[] {
  const hasDateChanged = base.businessDate !== latest.businessDate;
  const formatters: [field: string, format: (booking: Booking) => string][] = [
    [t('bookingEditor:stale.status'), ({ status }) => getStatusLabel(status)],
    [t('bookingEditor:customer.title'), ({ customerId }) => labels.getCustomerName(customerId)],
    [
      t('bookingEditor:stale.time'),
      ({ businessDate, startsAt, endsAt }) => {
        const range = formatTimeRange(startsAt, endsAt, labels.timezone);
        return hasDateChanged ? `${formatDayMonth(businessDate)} ${range}` : range;
      },
    ],
    [t('bookingEditor:slot.court'), ({ courtId }) => labels.getCourtName(courtId)],
    [t('bookingEditor:slot.sport'), ({ sport }) => getSportLabel(sport)],
    [t('bookingEditor:stale.price'), ({ priceCents }) => formatMoney(priceCents)],
    [t('bookingEditor:stale.paid'), ({ paidCents }) => formatMoney(paidCents)],
  ];
  const lines: string[] = formatters
    .map(([field, format]) => ({ field, from: format(base), to: format(latest) }))
    .filter(({ from, to }) => from !== to)
    .map((change) => t('bookingEditor:stale.change', change));

  if (base.note !== latest.note) {
    lines.push(
      latest.note
        ? t('bookingEditor:stale.noteChanged', { note: truncateNote(latest.note) })
        : t('bookingEditor:stale.noteRemoved'),
    );
  }
  return lines;
}
