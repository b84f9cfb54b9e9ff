import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode, useApi, useRequestId } from '@/api';
import type { ApiSchema, Booking, BookingDetail } from '@/api/types';
import { t } from '@/i18n';
import { useWrite } from '@/sync';
import { toEpochMs } from '@/utils/time';

import { getBookingQueryKey } from './useBooking';
import { useChangeText } from './useHistoryText';

export type BookingChanges = Omit<ApiSchema<'UpdateBookingRequest'>, 'requestId' | 'version'>;

export interface BookingUpdate {
  booking: Pick<Booking, 'id' | 'version'>;
  changes: BookingChanges;
}

/** A write whose response is the booking's detail. It updates the calendar and the detail query. */
export function useBookingWrite<Variables>(
  sendRequest: (variables: Variables) => Promise<BookingDetail>,
): UseMutationResult<BookingDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: async (variables: Variables) => {
      const detail = await sendRequest(variables);
      queryClient.setQueryData(getBookingQueryKey(detail.id), detail);
      return detail;
    },
    getChanges: ({ history, payments, ...booking }) => ({ bookings: [booking] }),
  });
}

export function useUpdateBooking(): UseMutationResult<BookingDetail, Error, BookingUpdate> {
  const api = useApi();
  const getRequestId = useRequestId();
  return useBookingWrite(({ booking: { id, version }, changes }: BookingUpdate) =>
    api.patch('/bookings/{id}', {
      path: { id },
      body: { ...changes, version, requestId: getRequestId({ id, version, changes }) },
    }),
  );
}

/**
 * Returns a function that words a failed write to `booking`. For `version_conflict` it loads the
 * history and names the changes made since that version.
 */
export function useBookingErrorMessage(): (error: unknown, booking: Booking) => Promise<string> {
  const api = useApi();
  const getChangeText = useChangeText();

  return async (error, booking) => {
    if (!hasErrorCode(error, 'version_conflict')) return getErrorMessage(error);
    const detail = await api.get('/bookings/{id}', { path: { id: booking.id } }).catch(() => null);
    const changes = (detail?.history ?? [])
      .filter(({ createdAt }) => toEpochMs(createdAt) > toEpochMs(booking.updatedAt))
      .flatMap(getChangeText);
    return changes.length > 0
      ? t('bookings:feedback.conflict', { changes: changes.join('. ') })
      : getErrorMessage(error);
  };
}
