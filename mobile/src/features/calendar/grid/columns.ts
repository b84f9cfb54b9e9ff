import type { Block, Booking, Court } from '@/api/types';
import type { QueuedBooking } from '@/sync';

import { isCourtActive } from '../activeCourts';

export interface ColumnData {
  court: Court;
  bookings: Booking[];
  blocks: Block[];
  queuedBookings: QueuedBooking[];
}

/** Groups a day by court. An inactive or deleted court has a column only where it has bookings. */
export function buildColumns(
  courts: readonly Court[],
  schedule: { bookings: readonly Booking[]; blocks: readonly Block[] },
  queuedBookings: readonly QueuedBooking[],
): ColumnData[] {
  const columns = new Map<string, ColumnData>(
    courts.map((court) => [court.id, { court, bookings: [], blocks: [], queuedBookings: [] }]),
  );
  for (const booking of schedule.bookings) {
    if (booking.status !== 'cancelled') columns.get(booking.courtId)?.bookings.push(booking);
  }
  for (const block of schedule.blocks) columns.get(block.courtId)?.blocks.push(block);
  for (const entry of queuedBookings)
    columns.get(entry.booking.courtId)?.queuedBookings.push(entry);

  return [...columns.values()]
    .filter(
      (column) =>
        isCourtActive(column.court) || column.bookings.length + column.queuedBookings.length > 0,
    )
    .sort((first, second) => first.court.sortOrder - second.court.sortOrder);
}
