import type { ApiSchema, Booking } from '@/api/types';
import { getGreeting } from '@/features/messages/bookingMessages';
import { t } from '@/i18n';
import { joinLines, joinParagraphs } from '@/utils/messageText';
import { formatMoney } from '@/utils/money';
import { formatDayMonth, formatTimeRange, formatWeekdayDate, toLocalDate } from '@/utils/time';

type CancelledBooking = ApiSchema<'CancelledBooking'>;

/** What one customer must be told about a closure. */
export interface CustomerNotice {
  customerId: string;
  bookings: CancelledBooking[];
  refundedCents: number;
  keptCents: number;
}

/** Groups `bookings` by customer, in the order of each customer's first booking. */
export function groupNotices(bookings: readonly CancelledBooking[]): CustomerNotice[] {
  const notices = new Map<string, CustomerNotice>();
  for (const booking of bookings) {
    const { customerId } = booking;
    const notice = notices.get(customerId) ?? {
      customerId,
      bookings: [],
      refundedCents: 0,
      keptCents: 0,
    };
    notice.bookings.push(booking);
    notice.refundedCents += booking.refundedCents;
    notice.keptCents += booking.paidCents;
    notices.set(customerId, notice);
  }
  return [...notices.values()];
}

/** `'13/01 · 19:00–20:00 · Areia 1'` */
export function formatBookingSlot(booking: Booking, courtName: string, timezone: string): string {
  const timeRange = formatTimeRange(booking.startsAt, booking.endsAt, timezone);
  return `${formatDayMonth(booking.businessDate)} · ${timeRange} · ${courtName}`;
}

interface NoticeMessageInput {
  facility: { name: string; timezone: string };
  customerName: string;
  reason: string;
  notice: CustomerNotice;
  getCourtName: (courtId: string) => string;
}

export function buildNoticeMessage({
  facility,
  customerName,
  reason,
  notice,
  getCourtName,
}: NoticeMessageInput): string {
  const intro = t('closures:message.intro', {
    count: notice.bookings.length,
    facility: facility.name,
  });
  const bookingLines = notice.bookings.map((booking) =>
    [
      formatWeekdayDate(toLocalDate(booking.startsAt, facility.timezone)),
      formatTimeRange(booking.startsAt, booking.endsAt, facility.timezone),
      getCourtName(booking.courtId),
    ].join(' · '),
  );

  return joinParagraphs(
    joinLines(getGreeting(customerName), intro),
    joinLines(...bookingLines),
    joinLines(
      t('closures:message.reason', { reason }),
      notice.refundedCents > 0 &&
        t('closures:message.refund', { amount: formatMoney(notice.refundedCents) }),
    ),
    t('closures:message.closing'),
  );
}
