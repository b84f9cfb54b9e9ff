import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '@/api/types';
import { EmptyState, SectionTitle, useDisclosure, useRefreshControl } from '@/components';
import { spacing } from '@/constants/theme';
import { BookingPagesStatus } from '@/features/bookings/BookingPagesStatus';
import { listPagedBookings, loadNextPage } from '@/features/bookings/useBookingPages';
import { useTapLock } from '@/features/bookings/useTapLock';
import { useToday } from '@/features/calendar/useToday';
import { BookingMessageSheet } from '@/features/messages/BookingMessageSheet';
import { useCustomersById } from '@/sync';
import { formatRelativeDate } from '@/utils/time';

import { TaskCard } from './TaskCard';
import { buildTaskRows, type TaskRow, type TaskType } from './taskRows';
import { useCompleteDay } from './useCompleteDay';
import { type TaskQuery, useRemoveTasks } from './useTasks';

export function TaskList({ type, query }: { type: TaskType; query: TaskQuery }): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const customersById = useCustomersById();
  const completeDay = useCompleteDay(query);
  const refreshControl = useRefreshControl(query.refetch);
  const removeTasks = useRemoveTasks(type);
  const { lockStyle, lockTaps } = useTapLock();
  const messageSheet = useDisclosure();
  const [messageBooking, setMessageBooking] = useState<Booking>();
  const messageCustomer = messageBooking && customersById.get(messageBooking.customerId);

  function finishTask({ id }: Booking): void {
    lockTaps();
    removeTasks([id]);
  }

  function openMessage(booking: Booking): void {
    setMessageBooking(booking);
    messageSheet.open();
  }

  function renderRow(row: TaskRow): ReactElement {
    if (row.type === 'booking') {
      return (
        <TaskCard type={type} booking={row.booking} onDone={finishTask} onMessage={openMessage} />
      );
    }
    const completeAll = { label: t('completeAll.action'), onPress: () => completeDay(row.date) };
    return (
      <View style={styles.dayHeading}>
        <SectionTitle
          title={formatRelativeDate(row.date, today)}
          action={type === 'complete' && row.hasSeveralTasks ? completeAll : undefined}
        />
      </View>
    );
  }

  return (
    <View style={[styles.container, lockStyle]}>
      <FlashList
        {...refreshControl}
        data={buildTaskRows(listPagedBookings(query.data))}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          query.data && !query.hasNextPage ? (
            <EmptyState
              illustration="done"
              title={t(`empty.${type}.title`)}
              message={t(`empty.${type}.message`)}
              action={{
                label: t('empty.action'),
                variant: 'tinted',
                onPress: () => router.navigate('/'),
              }}
            />
          ) : null
        }
        ListFooterComponent={<BookingPagesStatus query={query} />}
      />
      {messageBooking && messageCustomer && (
        <BookingMessageSheet
          isOpen={messageSheet.isOpen}
          onClose={messageSheet.close}
          booking={messageBooking}
          customer={messageCustomer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  dayHeading: { paddingBottom: spacing.sm },
});
