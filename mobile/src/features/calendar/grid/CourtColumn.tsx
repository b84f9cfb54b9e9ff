import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Block } from '@/api/types';
import { colors } from '@/constants/theme';
import { hasOverlap, type Interval, toInterval } from '@/utils/interval';
import { isFree } from '@/utils/slots';

import { isCourtActive } from '../activeCourts';
import { BlockCell } from './BlockCell';
import { BookingCell } from './BookingCell';
import type { ColumnData } from './columns';
import { FreeSlotCell } from './FreeSlotCell';
import { type GridBooking, mapQueuedBooking, mapSavedBooking } from './gridBooking';
import type { GridLayout } from './gridLayout';

interface CourtColumnProps extends ColumnData {
  layout: GridLayout;
  timezone: string;
  bookableSlots: readonly Interval[];
  onBlockSlot: (courtId: string, slot: Interval) => void;
  onRemoveBlock: (block: Block) => void;
}

function CourtColumnContent({
  court,
  bookings,
  blocks,
  queuedBookings,
  layout,
  timezone,
  bookableSlots,
  onBlockSlot,
  onRemoveBlock,
}: CourtColumnProps): ReactElement {
  const cellProps = { court, layout, timezone };
  const gridBookings = [...bookings.map(mapSavedBooking), ...queuedBookings.map(mapQueuedBooking)];
  const visibleBlocks = blocks.filter((block) => hasOverlap(toInterval(block), layout));
  const occupiedIntervals = [
    ...gridBookings.filter(({ markers }) => !markers.includes('rejected')),
    ...visibleBlocks.map(toInterval),
  ];
  const freeSlots = isCourtActive(court)
    ? bookableSlots.filter((slot) => isFree(slot, occupiedIntervals))
    : [];

  // Positional keys let a change of day update the native views instead of recreating them.
  // A queued booking may share its start with another, and then falls back to its id.
  const getBookingKey = ({ id, start }: GridBooking, index: number): string =>
    gridBookings.findIndex((other) => other.start === start) === index
      ? `booking:${start - layout.start}`
      : id;
  const cells = [
    ...freeSlots.map((slot) => ({
      start: slot.start,
      element: (
        <FreeSlotCell
          key={`free:${slot.start - layout.start}`}
          {...cellProps}
          slot={slot}
          onBlock={onBlockSlot}
        />
      ),
    })),
    ...visibleBlocks.map((block) => ({
      start: toInterval(block).start,
      element: <BlockCell key={block.id} {...cellProps} block={block} onRemove={onRemoveBlock} />,
    })),
    ...gridBookings.map((booking, index) => ({
      start: booking.start,
      element: <BookingCell key={getBookingKey(booking, index)} {...cellProps} booking={booking} />,
    })),
  ];

  return (
    <View
      style={[
        styles.column,
        !isCourtActive(court) && styles.inactive,
        { width: layout.columnWidth, height: layout.height },
      ]}
    >
      {/* Screen readers follow this order. */}
      {cells.sort((first, second) => first.start - second.start).map(({ element }) => element)}
    </View>
  );
}

/** Cached rows keep their identity, so equal lists mean that the court's day did not change. */
function areColumnPropsEqual(previous: CourtColumnProps, next: CourtColumnProps): boolean {
  return (
    previous.court === next.court &&
    previous.layout === next.layout &&
    previous.timezone === next.timezone &&
    previous.onBlockSlot === next.onBlockSlot &&
    previous.onRemoveBlock === next.onRemoveBlock &&
    shallow(previous.bookings, next.bookings) &&
    shallow(previous.blocks, next.blocks) &&
    shallow(previous.queuedBookings, next.queuedBookings) &&
    shallow(
      previous.bookableSlots.map(({ start }) => start),
      next.bookableSlots.map(({ start }) => start),
    )
  );
}

export const CourtColumn = memo(CourtColumnContent, areColumnPropsEqual);

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1, borderLeftColor: colors.border },
  inactive: { backgroundColor: colors.page },
});
