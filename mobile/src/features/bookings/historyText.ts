import type { BookingDetail, BookingStatus } from '@/api/types';
import { getPaymentMethodLabel } from '@/features/payments/paymentMethods';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';
import {
  countMinutesBetween,
  formatDate,
  formatDateTime,
  formatTimeRange,
  toLocalDate,
} from '@/utils/time';

import { getStatusLabel } from './bookingStatus';

/** A shorter delay between the phone and the server is latency or clock skew, not time offline. */
const MIN_QUEUED_MINUTES = 2;

export type HistoryEntry = BookingDetail['history'][number];
type Change = HistoryEntry['change'];
type ChangeOf<Type extends Change['type']> = Extract<Change, { type: Type }>;

/** History stores ids and no personal text, so names are resolved when it is shown. */
export interface HistoryContext {
  timezone: string;
  getCourtName: (courtId: string) => string;
  getCustomerName: (customerId: string) => string;
}

function describeManualPrice(priceCents: number, calculatedPriceCents: number | null): string {
  const price = formatMoney(priceCents);
  return calculatedPriceCents === null
    ? t('bookings:history.manualPrice', { price })
    : t('bookings:history.overriddenPrice', {
        price,
        calculatedPrice: formatMoney(calculatedPriceCents),
      });
}

function describeCreation(
  change: ChangeOf<'created'>,
  createdAt: string,
  { timezone }: HistoryContext,
): string[] {
  const isConfirmed = change.status === 'confirmed';
  const lines: string[] = [
    isConfirmed ? t('bookings:history.createdConfirmed') : t('bookings:history.created'),
  ];
  if (change.isManualPrice) {
    lines.push(describeManualPrice(change.priceCents, change.calculatedPriceCents));
  }
  const { clientCreatedAt } = change;
  if (clientCreatedAt && countMinutesBetween(clientCreatedAt, createdAt) >= MIN_QUEUED_MINUTES) {
    const dateTime = formatDateTime(clientCreatedAt, timezone);
    lines.push(t('bookings:history.createdOffline', { dateTime }));
  }
  return lines;
}

function describeMove({ from, to }: ChangeOf<'rescheduled'>, context: HistoryContext): string[] {
  const { timezone, getCourtName } = context;
  const isSameDate = toLocalDate(from.startsAt, timezone) === toLocalDate(to.startsAt, timezone);

  function formatSlotTime({ startsAt, endsAt }: typeof from): string {
    const timeRange = formatTimeRange(startsAt, endsAt, timezone);
    return isSameDate ? timeRange : `${formatDate(toLocalDate(startsAt, timezone))} ${timeRange}`;
  }

  const times = { from: formatSlotTime(from), to: formatSlotTime(to) };
  const courts = { from: getCourtName(from.courtId), to: getCourtName(to.courtId) };
  const sports = { from: getSportLabel(from.sport), to: getSportLabel(to.sport) };
  return [
    ...(times.from === times.to ? [] : [t('bookings:history.timeChanged', times)]),
    ...(from.courtId === to.courtId ? [] : [t('bookings:history.courtChanged', courts)]),
    ...(from.sport === to.sport ? [] : [t('bookings:history.sportChanged', sports)]),
  ];
}

function describePriceChange(change: ChangeOf<'price_changed'>): string[] {
  const prices = { from: formatMoney(change.fromCents), to: formatMoney(change.toCents) };
  const summary = t('bookings:history.priceChanged', prices);
  return change.isManualPrice
    ? [summary, describeManualPrice(change.toCents, change.calculatedPriceCents)]
    : [summary];
}

function describeStatusChange(from: BookingStatus, to: BookingStatus): string {
  return t('bookings:history.statusChanged', {
    from: getStatusLabel(from).toLowerCase(),
    to: getStatusLabel(to).toLowerCase(),
  });
}

/** Returns the summary line of a history entry, followed by any lines of detail. */
export function describeChange(
  { change, createdAt }: Pick<HistoryEntry, 'change' | 'createdAt'>,
  context: HistoryContext,
): string[] {
  switch (change.type) {
    case 'created':
      return describeCreation(change, createdAt, context);
    case 'rescheduled':
      return describeMove(change, context);
    case 'customer_changed':
      return [
        t('bookings:history.customerChanged', {
          from: context.getCustomerName(change.from),
          to: context.getCustomerName(change.to),
        }),
      ];
    case 'price_changed':
      return describePriceChange(change);
    case 'note_changed':
      return [t('bookings:history.noteChanged')];
    case 'status_changed':
      return [describeStatusChange(change.from, change.to)];
    case 'cancelled':
      return [
        change.lateCancel
          ? t('bookings:history.cancelledLate')
          : t(`bookings:history.cancelled.${change.source}`),
      ];
    case 'payment_recorded':
    case 'payment_removed':
      return [
        t(`bookings:history.${change.type}`, {
          amount: formatMoney(change.amountCents),
          method: getPaymentMethodLabel(change.method),
        }),
      ];
    case 'deposit_settled':
      return [
        t(`bookings:history.deposit.${change.outcome}`, {
          amount: formatMoney(change.amountCents),
        }),
      ];
  }
}
