import type { ApiSchema, Booking, Customer } from '@/api/types';
import { getStatusLabel } from '@/features/bookings/bookingStatus';
import { getPaymentMethodLabel } from '@/features/payments/paymentMethods';
import { t } from '@/i18n';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';
import { compareNames } from '@/utils/textSearch';
import { countMinutesBetween } from '@/utils/time';

import {
  toBooleanCell,
  toDateCell,
  toMoneyCell,
  toNumberCell,
  toTextCell,
  toTimeCell,
} from './cells';
import {
  createFacilityCells,
  toSportsCell,
  type ExportedConfig,
  type FacilityCells,
} from './facilityCells';
import { defineSheet, type Sheet } from './workbook';

type FacilityExport = ApiSchema<'FacilityExport'>;
type CustomerExport = ApiSchema<'CustomerExport'>;

export function listFacilitySheets(data: FacilityExport): Sheet[] {
  const cells = createFacilityCells({ ...data, members: data.staff }, data.customers);
  return [
    defineBookingsSheet(data.bookings, cells),
    definePaymentsSheet(data, cells),
    defineCustomersSheet('customers', data.customers, cells),
    defineSeriesSheet(data.series, cells),
    defineSheet('blocks', data.blocks, {
      court: (block) => cells.toCourtName(block.courtId),
      start: (block) => cells.toLocalTime(block.startsAt),
      end: (block) => cells.toLocalTime(block.endsAt),
      reason: (block) => toTextCell(block.reason),
    }),
    ...listSettingsSheets(data, cells),
  ];
}

/** Everything stored about one customer, and nothing about any other. */
export function listCustomerSheets(data: CustomerExport, config: ExportedConfig): Sheet[] {
  const cells = createFacilityCells(config, [data.customer]);
  return [
    defineCustomersSheet('customer', [data.customer], cells),
    defineBookingsSheet(data.bookings, cells),
    definePaymentsSheet(data, cells),
    defineSeriesSheet(data.series, cells),
  ];
}

function defineBookingsSheet(bookings: readonly Booking[], cells: FacilityCells): Sheet {
  return defineSheet('bookings', bookings, {
    businessDate: (booking) => toDateCell(booking.businessDate),
    start: (booking) => cells.toLocalTime(booking.startsAt),
    end: (booking) => cells.toLocalTime(booking.endsAt),
    durationMinutes: ({ startsAt, endsAt }) => toNumberCell(countMinutesBetween(startsAt, endsAt)),
    court: (booking) => cells.toCourtName(booking.courtId),
    sport: (booking) => toSportsCell([booking.sport]),
    customer: (booking) => cells.toCustomerName(booking.customerId),
    phone: (booking) => cells.toCustomerPhone(booking.customerId),
    status: (booking) => toTextCell(getStatusLabel(booking.status)),
    amount: (booking) => toMoneyCell(booking.priceCents),
    paidAmount: (booking) => toMoneyCell(booking.paidCents),
    isSeries: (booking) => toBooleanCell(booking.seriesId !== null),
    note: (booking) => toTextCell(booking.note),
    cancelledAt: (booking) => cells.toLocalTime(booking.cancelledAt),
    cancelledBy: ({ cancellationSource }) =>
      toTextCell(cancellationSource && t(`export:cancellationSource.${cancellationSource}`)),
    lateCancel: ({ status, lateCancel }) =>
      status === 'cancelled' ? toBooleanCell(lateCancel) : null,
    reason: (booking) => toTextCell(booking.cancelReason),
    createdBy: (booking) => cells.toMemberName(booking.createdBy),
    bookingId: (booking) => toTextCell(booking.id),
  });
}

function definePaymentsSheet(
  { bookings, payments }: Pick<FacilityExport, 'bookings' | 'payments'>,
  cells: FacilityCells,
): Sheet {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  const rows = payments.flatMap(({ bookingId, payment }) => {
    const booking = bookingsById.get(bookingId);
    return booking ? { booking, payment } : [];
  });
  return defineSheet('payments', rows, {
    receivedAt: ({ payment }) => cells.toLocalTime(payment.createdAt),
    amount: ({ payment }) => toMoneyCell(payment.amountCents),
    method: ({ payment }) => toTextCell(getPaymentMethodLabel(payment.method)),
    customer: ({ booking }) => cells.toCustomerName(booking.customerId),
    bookingStart: ({ booking }) => cells.toLocalTime(booking.startsAt),
    refundedAt: ({ payment }) => cells.toLocalTime(payment.refundedAt),
    createdBy: ({ payment }) => cells.toMemberName(payment.createdBy),
    bookingId: ({ booking }) => toTextCell(booking.id),
  });
}

function defineCustomersSheet(
  key: 'customers' | 'customer',
  customers: readonly Customer[],
  cells: FacilityCells,
): Sheet {
  const sortedCustomers = [...customers].sort((left, right) => compareNames(left.name, right.name));
  return defineSheet(key, sortedCustomers, {
    name: (customer) => toTextCell(customer.name),
    phone: (customer) => cells.toCustomerPhone(customer.id),
    email: (customer) => toTextCell(customer.email),
    preferredSports: (customer) => toSportsCell(customer.preferredSports),
    preferredTimes: (customer) => toTextCell(customer.preferredTimes),
    note: (customer) => toTextCell(customer.notes),
    bookingCount: (customer) => toNumberCell(customer.bookingCount),
    cancellationCount: (customer) => toNumberCell(customer.cancellationCount),
    noShowCount: (customer) => toNumberCell(customer.noShowCount),
    lastVisit: (customer) => toDateCell(customer.lastVisitDate),
    createdAt: (customer) => cells.toLocalTime(customer.createdAt),
  });
}

function defineSeriesSheet(allSeries: FacilityExport['series'], cells: FacilityCells): Sheet {
  return defineSheet('series', allSeries, {
    customer: (series) => cells.toCustomerName(series.customerId),
    court: (series) => cells.toCourtName(series.courtId),
    sport: (series) => toSportsCell([series.sport]),
    start: (series) => cells.toLocalTime(series.startsAt),
    end: (series) => cells.toLocalTime(series.endsAt),
    intervalWeeks: (series) => toNumberCell(series.intervalWeeks),
    seriesPrice: (series) => toMoneyCell(series.priceCents),
    endDate: (series) => toDateCell(series.endDate),
    note: (series) => toTextCell(series.note),
    endedAt: (series) => cells.toLocalTime(series.endedAt),
  });
}

function listSettingsSheets(
  { facility, courts, staff, priceRules }: FacilityExport,
  cells: FacilityCells,
): Sheet[] {
  const openingHours = WEEKDAYS_FROM_MONDAY.flatMap((weekday) =>
    facility.openingHours.filter((hours) => hours.weekday === weekday),
  );
  return [
    defineSheet('courts', courts, {
      name: (court) => toTextCell(court.name),
      sports: (court) => toSportsCell(court.sports),
      active: (court) => toBooleanCell(court.active),
      deletedAt: (court) => cells.toLocalTime(court.deletedAt),
    }),
    defineSheet('prices', priceRules, {
      court: ({ courtId }) =>
        courtId ? cells.toCourtName(courtId) : toTextCell(t('export:allCourts')),
      sport: ({ sport }) => (sport ? toSportsCell([sport]) : toTextCell(t('export:anySport'))),
      weekdays: (rule) => toTextCell(formatWeekdayList(rule.weekdays)),
      start: (rule) => toTimeCell(rule.start),
      end: (rule) => toTimeCell(rule.end),
      pricePerHour: (rule) => toMoneyCell(rule.pricePerHourCents),
    }),
    defineSheet('openingHours', openingHours, {
      weekday: (hours) => toTextCell(getWeekdayName(hours.weekday, 'long')),
      open: (hours) => toTimeCell(hours.open),
      close: (hours) => toTimeCell(hours.close),
    }),
    defineSheet('staff', staff, {
      name: (member) => toTextCell(member.name),
      email: (member) => toTextCell(member.email),
      role: (member) => toTextCell(t(`export:role.${member.role}`)),
      status: (member) => toTextCell(t(`export:membershipStatus.${member.status}`)),
    }),
    defineSheet('facility', [facility], {
      name: ({ name }) => toTextCell(name),
      city: ({ city }) => toTextCell(city),
      timezone: ({ timezone }) => toTextCell(timezone),
      slotMinutes: ({ slotMinutes }) => toNumberCell(slotMinutes),
      cancelNoticeHours: ({ cancelNoticeHours }) => toNumberCell(cancelNoticeHours),
      pixKey: ({ pixKey }) => toTextCell(pixKey),
      createdAt: ({ createdAt }) => cells.toLocalTime(createdAt),
    }),
  ];
}

function formatWeekdayList(weekdays: readonly number[]): string {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'short'))
    .join(', ');
}
