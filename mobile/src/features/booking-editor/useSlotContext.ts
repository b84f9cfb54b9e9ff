import { useNow } from '@/services';
import { useSession } from '@/session';
import { useDaySchedule, useFacilityConfig, useQueuedBookings } from '@/sync';
import type { LocalDate } from '@/utils/time';

import type { SlotContext } from './slotRules';

export interface DaySlotContext extends SlotContext {
  dayStatus: ReturnType<typeof useDaySchedule>['status'];
}

/** Gathers what the slot rules need for `date`. The booking `editedId` does not count as occupying. */
export function useSlotContext(date: LocalDate, editedId?: string): DaySlotContext {
  const { facility, courts } = useFacilityConfig();
  const { isOwner } = useSession();
  const now = useNow();
  const { schedule, status } = useDaySchedule(date);
  const queuedBookings = useQueuedBookings()
    .filter((entry) => entry.status !== 'rejected' && entry.businessDate === date)
    .map(({ id, booking }) => ({ ...booking, id }));
  const bookings = [...(schedule?.bookings ?? []), ...queuedBookings].filter(
    (booking) => booking.id !== editedId,
  );
  const allocations = { bookings, blocks: schedule?.blocks ?? [] };
  return { facility, courts, isOwner, now, allocations, dayStatus: status };
}
