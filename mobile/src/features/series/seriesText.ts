import type { ApiSchema, Booking, Facility } from '@/api/types';
import { getGreeting } from '@/features/messages/bookingMessages';
import { t } from '@/i18n';
import { joinLines, joinParagraphs } from '@/utils/messageText';
import { formatMoney } from '@/utils/money';
import {
  formatDate,
  formatDayMonth,
  formatMonth,
  formatTimeRange,
  type LocalDate,
  toEpochMs,
  toLocalDate,
} from '@/utils/time';

/** Explains what ending a series does, from `fromBooking` or else from now. */
export function describeSeriesEnd(
  retainedBookings: readonly Booking[],
  fromBooking?: Booking,
): string {
  const message = fromBooking
    ? t('series:end.messageFrom', { date: formatDate(fromBooking.businessDate) })
    : t('series:end.message');
  const dates = retainedBookings
    .filter((booking) => {
      if (!fromBooking) return true;
      // The chosen booking goes even when it is an exception, unless it has a payment.
      if (booking.id === fromBooking.id) return booking.paidCents > 0;
      return toEpochMs(booking.startsAt) > toEpochMs(fromBooking.startsAt);
    })
    .map((booking) => formatDayMonth(booking.businessDate));
  if (dates.length === 0) return message;
  return `${message} ${t('series:end.retained', { count: dates.length, dates: dates.join(', ') })}`;
}

interface StatementInput {
  facility: Pick<Facility, 'name' | 'timezone' | 'pixKey'>;
  customerName: string;
  month: LocalDate;
  detail: Pick<ApiSchema<'SeriesDetail'>, 'bookings' | 'totalCents' | 'balanceCents'>;
}

/** Builds the message that lists a customer's games of `month` and the amount due. */
export function buildMonthStatement({
  facility,
  customerName,
  month,
  detail,
}: StatementInput): string {
  const heading = t('series:statement.heading', {
    month: formatMonth(month).toLowerCase(),
    facility: facility.name,
  });
  const games = detail.bookings
    .filter((booking) => booking.status !== 'cancelled')
    .map((booking) =>
      [
        formatDayMonth(toLocalDate(booking.startsAt, facility.timezone)),
        formatTimeRange(booking.startsAt, booking.endsAt, facility.timezone),
        formatMoney(booking.priceCents),
        ...(booking.paid ? [t('series:statement.paid')] : []),
      ].join(' · '),
    );
  const totals: string[] = [
    t('series:statement.total', { amount: formatMoney(detail.totalCents) }),
  ];
  if (detail.balanceCents === 0) {
    totals.push(t('series:statement.settled'));
  } else {
    totals.push(t('series:statement.balance', { amount: formatMoney(detail.balanceCents) }));
    if (facility.pixKey) totals.push(t('series:statement.pixKey', { pixKey: facility.pixKey }));
  }
  return joinParagraphs(
    joinLines(getGreeting(customerName), heading),
    joinLines(...games),
    joinLines(...totals),
  );
}
