import type {
  Block,
  Booking,
  BookingDetail,
  Court,
  CreateBookingRequest,
  Customer,
  Facility,
  FacilityConfig,
  Me,
  Notification,
} from '@/api/types';
import type { BookingSubmission } from '@/sync';

/** Wednesday 13/01/2027, 07:00 in São Paulo. */
export const NOW = '2027-01-13T10:00:00.000Z';
export const TODAY = '2027-01-13';

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'facility-1',
    ownerId: 'user-1',
    name: 'Arena Teste',
    city: 'Santos',
    timezone: 'America/Sao_Paulo',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      open: '08:00',
      close: '22:00',
    })),
    slotMinutes: 60,
    cancelNoticeHours: 24,
    reminderMinutes: 120,
    pixKey: null,
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildCourt(overrides: Partial<Court> = {}): Court {
  return {
    id: 'court-1',
    name: 'Quadra 1',
    sports: ['beach_tennis'],
    active: true,
    sortOrder: 0,
    deletedAt: null,
    ...overrides,
  };
}

/** One court at R$ 100 an hour all week. */
export function buildFacilityConfig(overrides: Partial<FacilityConfig> = {}): FacilityConfig {
  return {
    facility: buildFacility(),
    courts: [buildCourt()],
    members: [{ userId: 'user-1', name: 'Renata', role: 'owner', active: true }],
    priceIntervals: [
      {
        courtId: 'court-1',
        sport: 'beach_tennis',
        startMinuteOfWeek: 0,
        endMinuteOfWeek: 10_080,
        pricePerHourCents: 10_000,
      },
    ],
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: 'customer-1',
    name: 'Marina Costa',
    phone: '+5511987654321',
    email: null,
    preferredSports: [],
    preferredTimes: '',
    notes: '',
    createdAt: '2026-06-01T12:00:00.000Z',
    bookingCount: 0,
    cancellationCount: 0,
    noShowCount: 0,
    lastVisitDate: null,
    recentIncidentDates: [],
    ...overrides,
  };
}

/** Confirmed, today from 19:00 to 20:00. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    courtId: 'court-1',
    customerId: 'customer-1',
    seriesId: null,
    sport: 'beach_tennis',
    startsAt: '2027-01-13T22:00:00.000Z',
    endsAt: '2027-01-13T23:00:00.000Z',
    businessDate: TODAY,
    priceCents: 10_000,
    priceOverridden: false,
    paid: false,
    paidCents: 0,
    status: 'confirmed',
    cancelReason: null,
    cancellationSource: null,
    cancelledAt: null,
    lateCancel: false,
    note: '',
    createdBy: 'user-1',
    updatedAt: NOW,
    version: 1,
    ...overrides,
  };
}

export function buildBookingDetail(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return { ...buildBooking(), history: [], payments: [], ...overrides };
}

/** Today from 10:00 to 11:00. */
export function buildBlock(overrides: Partial<Block> = {}): Block {
  return {
    id: 'block-1',
    courtId: 'court-1',
    startsAt: '2027-01-13T13:00:00.000Z',
    endsAt: '2027-01-13T14:00:00.000Z',
    reason: '',
    closureId: null,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'new_booking',
    bookingId: 'booking-1',
    bookingCount: 1,
    customerId: 'customer-1',
    courtId: 'court-1',
    startsAt: '2027-01-13T22:00:00.000Z',
    actorId: 'user-1',
    createdAt: NOW,
    read: false,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    user: { id: 'user-1', name: 'Renata', email: 'renata@example.com' },
    membership: { facilityId: 'facility-1', role: 'owner' },
    invitations: [],
    deletionRequest: null,
    notificationSettings: { newBooking: true, cancellation: true, reminder: true },
    pushAvailable: false,
    ...overrides,
  };
}

/** A new booking for today at `hour` (local time), lasting one hour. */
export function buildSubmission(
  hour = 19,
  overrides: Partial<CreateBookingRequest> = {},
): BookingSubmission {
  const toInstant = (localHour: number) =>
    new Date(Date.parse(`${TODAY}T00:00:00-03:00`) + localHour * 3_600_000).toISOString();
  return {
    booking: {
      id: `booking-at-${hour}`,
      courtId: 'court-1',
      customerId: 'customer-1',
      sport: 'beach_tennis',
      startsAt: toInstant(hour),
      endsAt: toInstant(hour + 1),
      ...overrides,
    },
    businessDate: TODAY,
    priceCents: 10_000,
  };
}
