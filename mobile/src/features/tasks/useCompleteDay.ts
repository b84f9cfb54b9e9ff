import { getErrorMessage, useApi } from '@/api';
import type { Booking } from '@/api/types';
import { useConfirm, useToast } from '@/components';
import { listPagedBookings } from '@/features/bookings/useBookingPages';
import { t } from '@/i18n';
import { useWrite } from '@/sync';
import type { LocalDate } from '@/utils/time';

import { type TaskQuery, useRemoveTasks } from './useTasks';

/** Returns every task of `date`, loading further pages while the day may continue on them. */
async function loadDayBookings(query: TaskQuery, date: LocalDate): Promise<Booking[]> {
  const bookings = listPagedBookings(query.data);
  if (query.hasNextPage && bookings.at(-1)?.businessDate === date) {
    return loadDayBookings(await query.fetchNextPage({ throwOnError: true }), date);
  }
  return bookings.filter((booking) => booking.businessDate === date);
}

/** Returns a function that completes all of a day's ended bookings after one confirmation. */
export function useCompleteDay(query: TaskQuery): (date: LocalDate) => Promise<void> {
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const removeTasks = useRemoveTasks('complete');
  const { mutateAsync } = useWrite({
    mutationFn: (bookingIds: string[]) =>
      api.post('/booking-tasks/complete', { body: { bookingIds } }),
    getChanges: ({ bookings }) => ({ bookings }),
  });

  return async (date) => {
    try {
      const bookingIds = (await loadDayBookings(query, date)).map(({ id }) => id);
      const isConfirmed = await confirm({
        title: t('tasks:completeAll.title', { count: bookingIds.length }),
        message: t('tasks:completeAll.message'),
        confirmLabel: t('tasks:completeAll.confirm'),
      });
      if (!isConfirmed) return;
      const { bookings } = await mutateAsync(bookingIds);
      const count = bookings.filter(({ status }) => status === 'completed').length;
      removeTasks(bookingIds);
      showToast({ message: t('tasks:completeAll.done', { count }) });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  };
}
