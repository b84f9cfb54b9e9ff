import type { Booking } from '@/api/types';
import type { LocalDate } from '@/utils/time';

export const TASK_TYPES = ['confirm', 'complete', 'collect'] as const;

export type TaskType = (typeof TASK_TYPES)[number];

export type TaskRow =
  | { type: 'day'; key: string; date: LocalDate; hasSeveralTasks: boolean }
  | { type: 'booking'; key: string; booking: Booking };

/** Puts a heading before the bookings of each business date, keeping the order of `bookings`. */
export function buildTaskRows(bookings: readonly Booking[]): TaskRow[] {
  return bookings.flatMap((booking, index): TaskRow[] => {
    const date = booking.businessDate;
    const bookingRow = { type: 'booking', key: booking.id, booking } as const;
    if (bookings[index - 1]?.businessDate === date) return [bookingRow];
    const hasSeveralTasks = bookings[index + 1]?.businessDate === date;
    return [{ type: 'day', key: date, date, hasSeveralTasks }, bookingRow];
  });
}
