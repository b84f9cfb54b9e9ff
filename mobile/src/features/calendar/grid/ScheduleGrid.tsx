import {
  type ReactElement,
  type ReactNode,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { useRefreshControl } from '@/components';
import { colors, FAB_CLEARANCE, spacing } from '@/constants/theme';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useNow } from '@/services';
import { useSession } from '@/session';
import { useFacilityConfig, useSyncNow } from '@/sync';
import type { Interval } from '@/utils/interval';
import { listBookableSlots } from '@/utils/slots';
import type { LocalDate } from '@/utils/time';

import type { ColumnData } from './columns';
import { CourtColumn } from './CourtColumn';
import { CourtHeader } from './CourtHeader';
import { createGridLayout, getScrollOffsetForNow } from './gridLayout';
import { TimeAxis } from './TimeAxis';

interface ScheduleGridProps {
  date: LocalDate;
  isToday: boolean;
  range: Interval;
  columns: readonly ColumnData[];
  footer: ReactNode;
}

/**
 * The time axis and the columns scroll vertically together. Only the columns scroll sideways, in a
 * virtualized list whose offset moves the header on the UI thread.
 */
export function ScheduleGrid({
  date,
  isToday,
  range: { start, end },
  columns,
  footer,
}: ScheduleGridProps): ReactElement {
  const { facility } = useFacilityConfig();
  const { isOwner } = useSession();

  const now = useNow();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(useSyncNow());
  const { blockSlot, removeBlock } = useBlockActions();

  const { slotMinutes } = facility;
  const columnCount = columns.length;
  const layout = useMemo(
    () => createGridLayout({ start, end, slotMinutes, columnCount, windowWidth, fontScale }),
    [start, end, slotMinutes, columnCount, windowWidth, fontScale],
  );
  const bookableSlots = listBookableSlots(facility, date, { now, isOwner });

  const scrollX = useSharedValue(0);
  const handleColumnsScroll = useAnimatedScrollHandler((event) => {
    scrollX.set(event.contentOffset.x);
  });

  // The grid moves to the current time when today is shown, and never under the user's finger.
  const scrollViewRef = useRef<ScrollView>(null);
  const nowScrollY = getScrollOffsetForNow(layout, now.getTime(), windowHeight);
  const [initialOffset] = useState({ x: 0, y: isToday ? nowScrollY : 0 });
  const scrollToNow = useEffectEvent(() => {
    scrollViewRef.current?.scrollTo({ y: nowScrollY, animated: false });
  });
  useLayoutEffect(() => {
    if (isToday) scrollToNow();
  }, [isToday]);

  return (
    <View style={styles.grid}>
      <CourtHeader courts={columns.map(({ court }) => court)} layout={layout} scrollX={scrollX} />
      <ScrollView
        ref={scrollViewRef}
        testID="calendar-grid"
        tabIndex={0}
        contentOffset={initialOffset}
        refreshControl={
          <RefreshControl
            {...refreshControl}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
      >
        <View style={[styles.body, { height: layout.height, paddingLeft: layout.timeColumnWidth }]}>
          <TimeAxis facility={facility} date={date} layout={layout} now={now.getTime()} />
          <Animated.FlatList
            testID="calendar-columns"
            tabIndex={0}
            horizontal
            data={columns}
            keyExtractor={(column) => column.court.id}
            renderItem={({ item }) => (
              <CourtColumn
                {...item}
                layout={layout}
                timezone={facility.timezone}
                bookableSlots={bookableSlots}
                onBlockSlot={blockSlot}
                onRemoveBlock={removeBlock}
              />
            )}
            getItemLayout={(_, index) => ({
              index,
              length: layout.columnWidth,
              offset: index * layout.columnWidth,
            })}
            initialNumToRender={4}
            maxToRenderPerBatch={2}
            windowSize={3}
            // Android's default detaches off-screen columns, which hides them from TalkBack.
            removeClippedSubviews={false}
            scrollEnabled={layout.isScrollable}
            snapToInterval={layout.columnWidth}
            decelerationRate="fast"
            bounces={false}
            showsHorizontalScrollIndicator={false}
            onScroll={handleColumnsScroll}
            scrollEventThrottle={16}
          />
        </View>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.card },
  body: { marginTop: spacing.md },
  footer: {
    minHeight: FAB_CLEARANCE,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: FAB_CLEARANCE,
  },
});
