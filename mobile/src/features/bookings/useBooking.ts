import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { hasErrorCode, useApi } from '@/api';
import type { Booking, BookingDetail } from '@/api/types';
import { getServerQueryKey, useCachedBooking, useServerQuery } from '@/sync';

/** History and payments come only from the server, so they can arrive after the rest. */
export type LoadedBooking = Booking & Partial<Pick<BookingDetail, 'history' | 'payments'>>;

export interface BookingQuery {
  booking: LoadedBooking | undefined;
  error: unknown;
  isDeleted: boolean;
  refetch: () => Promise<unknown>;
}

export function getBookingQueryKey(id: string): QueryKey {
  return getServerQueryKey('booking', id);
}

/** Returns the newest known version of a booking at once, and loads its history and payments. */
export function useBooking(id: string): BookingQuery {
  const api = useApi();
  const cachedBooking = useCachedBooking(id);
  const { data, error, refetch } = useServerQuery<LoadedBooking>({
    queryKey: ['booking', id],
    queryFn: ({ signal }) => api.get('/bookings/{id}', { path: { id }, signal }),
  });
  const isDeleted = hasErrorCode(error, 'not_found');
  const isCacheCurrent = cachedBooking && cachedBooking.version >= (data?.version ?? 0);
  const booking = isCacheCurrent ? { ...data, ...cachedBooking } : data;
  return { booking: isDeleted ? undefined : booking, error, isDeleted, refetch };
}

type BookingPathname = '/bookings/[id]' | '/bookings/[id]/cancel' | '/bookings/[id]/payment';

/** Opens a screen of a listed booking with no wait, even when its day is not cached. */
export function useOpenBooking(): (booking: Booking, pathname?: BookingPathname) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (booking, pathname = '/bookings/[id]') => {
      queryClient.setQueryData<LoadedBooking>(
        getBookingQueryKey(booking.id),
        (current) => (current && current.version >= booking.version ? current : booking),
        { updatedAt: 0 },
      );
      router.push({ pathname, params: { id: booking.id } });
    },
    [queryClient],
  );
}
