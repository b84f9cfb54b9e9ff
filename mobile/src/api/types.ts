/* eslint-disable @typescript-eslint/no-explicit-any */
export type ApiSchema<_Name extends string> = any;

export type ErrorCode = keyof (typeof import('@/i18n/pt-BR/errors').default)['codes'];
export interface Problem {
  type: string;
  title: string;
  status: number;
  code: ErrorCode;
  errors?: { field: string; code: 'invalid' | 'required' }[];
  priceCents?: number;
}
export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}
export type Role = 'owner' | 'manager';
export interface User {
  id: string;
  name: string;
  email: string;
}
export interface NotificationSettings {
  newBooking: boolean;
  cancellation: boolean;
  reminder: boolean;
}
export interface Me {
  user: User;
  membership: { facilityId: string; role: Role } | null;
  invitations: { id: string; facilityName: string }[];
  deletionRequest: { facilityName: string; purgeAt: string } | null;
  notificationSettings: NotificationSettings;
  pushAvailable: boolean;
}
export interface Operator {
  name: string;
  contactEmail: string;
}
export interface OpeningHours {
  weekday: number;
  open: string;
  close: string;
}
export interface Facility {
  id: string;
  ownerId: string;
  name: string;
  city: string;
  timezone: string;
  openingHours: OpeningHours[];
  slotMinutes: number;
  cancelNoticeHours: number;
  reminderMinutes: number;
  pixKey: string | null;
  createdAt: string;
}
export interface Court {
  id: string;
  name: string;
  sports: string[];
  active: boolean;
  sortOrder: number;
  deletedAt: string | null;
}
export interface PriceRule {
  id: string;
  courtId: string | null;
  sport: string | null;
  weekdays: number[];
  start: string;
  end: string;
  pricePerHourCents: number;
  createdAt: string;
}
export interface PriceGap {
  courtIds: string[];
  sport: string | null;
  weekdays: number[];
  start: string;
  end: string;
}
export interface PriceInterval {
  courtId: string;
  sport: string;
  startMinuteOfWeek: number;
  endMinuteOfWeek: number;
  pricePerHourCents: number;
}
export interface FacilityMember {
  userId: string;
  name: string;
  role: Role;
  active: boolean;
}
export interface FacilityConfig {
  facility: Facility;
  courts: Court[];
  members: FacilityMember[];
  priceIntervals: PriceInterval[];
}
export interface Customer {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  preferredSports: string[];
  preferredTimes: string;
  notes: string;
  createdAt: string;
  bookingCount: number;
  cancellationCount: number;
  noShowCount: number;
  lastVisitDate: string | null;
  recentIncidentDates: string[];
}
export type BookingStatus = 'pending' | 'confirmed' | 'completed' | 'cancelled' | 'no_show';
export type PaymentMethod = 'pix' | 'cash' | 'card' | 'other';
export interface Booking {
  id: string;
  courtId: string;
  customerId: string;
  seriesId: string | null;
  sport: string;
  startsAt: string;
  endsAt: string;
  businessDate: string;
  priceCents: number;
  priceOverridden: boolean;
  paid: boolean;
  paidCents: number;
  status: BookingStatus;
  cancelReason: string | null;
  cancellationSource: 'customer' | 'facility' | null;
  cancelledAt: string | null;
  lateCancel: boolean;
  note: string;
  createdBy: string | null;
  updatedAt: string;
  version: number;
}
export interface Payment {
  id: string;
  amountCents: number;
  method: PaymentMethod;
  createdAt: string;
  createdBy: string | null;
  refundedAt: string | null;
}
export interface BookingHistoryEntry {
  id: string;
  createdAt: string;
  userId: string | null;
  change: any;
}
export interface BookingDetail extends Booking {
  history: BookingHistoryEntry[];
  payments: Payment[];
}
export interface Block {
  id: string;
  courtId: string;
  startsAt: string;
  endsAt: string;
  reason: string;
  closureId: string | null;
}
export interface Schedule {
  revision: number;
  bookings: Booking[];
  blocks: Block[];
}
export interface Notification {
  id: string;
  type: 'new_booking' | 'cancellation' | 'reminder';
  bookingId: string | null;
  bookingCount: number;
  customerId: string | null;
  courtId: string | null;
  startsAt: string | null;
  actorId: string | null;
  createdAt: string;
  read: boolean;
}
export interface SyncResponse {
  cursor: string;
  revision: number;
  isSnapshot: boolean;
  facilityConfig: FacilityConfig | null;
  customers: Customer[];
  bookings: Booking[];
  blocks: Block[];
  notifications: Notification[];
  deletions: { type: 'customer' | 'booking' | 'block' | 'notification'; id: string }[];
}
export interface StaffMember {
  id: string;
  userId: string | null;
  name: string;
  email: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
}
export interface BookingSeries {
  id: string;
  courtId: string;
  customerId: string;
  sport: string;
  startsAt: string;
  endsAt: string;
  intervalWeeks: number;
  endDate: string | null;
  priceCents: number | null;
  endedAt: string | null;
}
export interface CreateBookingRequest {
  id: string;
  courtId: string;
  customerId: string;
  sport: string;
  startsAt: string;
  endsAt: string;
  status?: 'pending' | 'confirmed';
  priceCents?: number;
  expectedPriceCents?: number;
  note?: string;
  clientCreatedAt?: string;
}
export interface CreateCustomerRequest {
  id: string;
  name: string;
  phone: string;
  email?: string | null;
  preferredSports?: string[];
  preferredTimes?: string;
  notes?: string;
}
