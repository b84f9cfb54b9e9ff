import type { Booking, Facility } from '@/api/types';
import {
  getCancellationDeadline,
  hasStarted,
  isActiveBooking,
  isPastCancellationDeadline,
} from '@/features/bookings/bookingRules';
import { getBalanceCents } from '@/features/payments/balance';
import { t } from '@/i18n';
import { joinLines, joinParagraphs, type OptionalText } from '@/utils/messageText';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';
import {
  formatDateTime,
  formatTimeRange,
  formatWeekdayDate,
  type Instant,
  toLocalDate,
} from '@/utils/time';

export type MessageKind = 'confirmation' | 'reminder' | 'amountDue';

export interface BookingMessageInput {
  booking: Booking;
  customerName: string;
  courtName: string;
  facility: Facility;
  now: Instant;
}

/** Uses the whole name, because a customer may be a group such as "Turma do Beto". */
export function getGreeting(customerName: string): string {
  return t('messages:text.greeting', { name: customerName });
}

/** Lists the messages that are true of `booking` at `now`, most likely first. */
export function listMessageKinds(booking: Booking, now: Instant): MessageKind[] {
  const isUpcoming = isActiveBooking(booking) && !hasStarted(booking, now);
  const kinds: MessageKind[] = isUpcoming ? ['confirmation', 'reminder'] : [];
  return getBalanceCents(booking) > 0 ? [...kinds, 'amountDue'] : kinds;
}

function describePrice({ priceCents, paidCents, paid }: Booking): OptionalText {
  const price = formatMoney(priceCents);
  if (priceCents === 0) return null;
  if (paid) return t('messages:text.pricePaid', { price });
  return paidCents > 0
    ? t('messages:text.pricePartial', { price, paid: formatMoney(paidCents) })
    : t('messages:text.price', { price });
}

/** States the calendar date: to a customer, a game at 00:30 is not on the previous day. */
function describeBooking({ booking, courtName, facility }: BookingMessageInput): string {
  return joinLines(
    facility.name,
    formatWeekdayDate(toLocalDate(booking.startsAt, facility.timezone)),
    formatTimeRange(booking.startsAt, booking.endsAt, facility.timezone),
    `${courtName} · ${getSportLabel(booking.sport)}`,
    describePrice(booking),
  );
}

function describeDeadline({ booking, facility, now }: BookingMessageInput): string {
  const { cancelNoticeHours, timezone } = facility;
  const dateTime = formatDateTime(getCancellationDeadline(booking, cancelNoticeHours), timezone);
  return isPastCancellationDeadline(booking, cancelNoticeHours, now)
    ? t('messages:text.deadlinePassed', { dateTime })
    : t('messages:text.deadline', { dateTime });
}

function describePixKey({ pixKey }: Facility): OptionalText {
  return pixKey && t('messages:text.pixKey', { pixKey });
}

export function buildBookingMessage(kind: MessageKind, input: BookingMessageInput): string {
  const { booking, customerName, facility } = input;
  const isPending = booking.status === 'pending';
  const introductions: Record<MessageKind, string> = {
    confirmation: isPending ? t('messages:text.pending') : t('messages:text.confirmed'),
    reminder: t('messages:text.reminder'),
    amountDue: t('messages:text.amountDue'),
  };
  const closings: Record<MessageKind, OptionalText> = {
    confirmation: isPending && t('messages:text.confirmationRequest'),
    reminder: describeDeadline(input),
    amountDue: joinLines(
      t('messages:text.balance', { amount: formatMoney(getBalanceCents(booking)) }),
      describePixKey(facility),
    ),
  };
  return joinParagraphs(
    `${getGreeting(customerName)} ${introductions[kind]}`,
    describeBooking(input),
    closings[kind],
  );
}

/** Asks for the total that a customer owes across their completed bookings. */
export function buildCustomerBalanceMessage(
  customerName: string,
  balanceCents: number,
  facility: Facility,
): string {
  const request = t('messages:text.customerBalance', { amount: formatMoney(balanceCents) });
  return joinParagraphs(
    `${getGreeting(customerName)} ${request}`,
    joinLines(facility.name, describePixKey(facility)),
  );
}
