import type { Href } from 'expo-router';

import type { Booking, BookingStatus } from '@/api/types';
import type { IconName } from '@/components';
import type { QueuedBooking } from '@/sync';
import { type Interval, toInterval } from '@/utils/interval';

export const MARKERS = ['recurring', 'paid', 'queued', 'rejected'] as const;

export type Marker = (typeof MARKERS)[number];

export const MARKER_ICONS: Record<Marker, IconName> = {
  recurring: 'repeat',
  paid: 'logo-usd',
  queued: 'time-outline',
  rejected: 'alert-circle',
};

/** What the grid shows of a saved or queued booking. */
export interface GridBooking extends Interval {
  id: string;
  customerId: string;
  sport: string;
  status: BookingStatus;
  markers: Marker[];
  href: Href;
}

export function mapSavedBooking(booking: Booking): GridBooking {
  const markers: Marker[] = [];
  if (booking.seriesId) markers.push('recurring');
  if (booking.paid) markers.push('paid');
  return {
    ...toInterval(booking),
    id: booking.id,
    customerId: booking.customerId,
    sport: booking.sport,
    status: booking.status,
    markers,
    href: `/bookings/${booking.id}`,
  };
}

export function mapQueuedBooking({ id, booking, status }: QueuedBooking): GridBooking {
  return {
    ...toInterval(booking),
    id,
    customerId: booking.customerId,
    sport: booking.sport,
    status: booking.status ?? 'pending',
    markers: [status === 'rejected' ? 'rejected' : 'queued'],
    href: `/bookings/new?queuedId=${id}`,
  };
}
