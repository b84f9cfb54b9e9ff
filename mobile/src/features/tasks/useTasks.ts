import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/api';
import type { Booking } from '@/api/types';
import { type BookingPagesQuery, useBookingPages } from '@/features/bookings/useBookingPages';
import { getServerQueryKey } from '@/sync';
import { MINUTE_MS } from '@/utils/time';

import type { TaskType } from './taskRows';

interface TaskPage {
  bookings: Booking[];
  nextCursor: string | null;
  counts: Record<TaskType, number>;
}

export type TaskQuery = BookingPagesQuery<TaskPage>;

function useTaskQuery(type: TaskType): TaskQuery {
  const api = useApi();
  return useBookingPages({
    queryKey: getServerQueryKey('tasks', type),
    fetchPage: (cursor, signal) => api.get('/booking-tasks', { query: { type, cursor }, signal }),
    enabled: useIsFocused(),
    // A game that ends becomes a task without any write, so no sync announces it.
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });
}

/** Keeps the three lists loaded while the tab is visible, so switching between them never waits. */
export function useTaskQueries(): Record<TaskType, TaskQuery> {
  return {
    confirm: useTaskQuery('confirm'),
    complete: useTaskQuery('complete'),
    collect: useTaskQuery('collect'),
  };
}

/** Returns a function that takes finished tasks off the `type` list ahead of its refetch. */
export function useRemoveTasks(type: TaskType): (bookingIds: readonly string[]) => void {
  const queryClient = useQueryClient();
  return (bookingIds) => {
    queryClient.setQueryData<InfiniteData<TaskPage>>(
      getServerQueryKey('tasks', type),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            bookings: page.bookings.filter(({ id }) => !bookingIds.includes(id)),
          })),
        },
    );
  };
}
