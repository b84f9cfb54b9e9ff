import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api';
import type { Notification } from '@/api/types';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListGroupItem,
  Screen,
  SectionTitle,
  useRefreshControl,
  useToast,
} from '@/components';
import { spacing } from '@/constants/theme';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useNow } from '@/services';
import { useFacilityConfig, useNotifications, useSyncNow } from '@/sync';
import { getBusinessDate } from '@/utils/openingHours';
import { formatRelativeDate, toLocalDate } from '@/utils/time';

import { listInboxItems, type InboxItem } from './inboxItems';
import { NotificationRow } from './NotificationRow';
import { PermissionBanner } from './PermissionBanner';
import { useMarkAllRead, useMarkRead } from './useMarkRead';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { facility } = useFacilityConfig();
  const notifications = useNotifications();
  const now = useNow();
  const today = toLocalDate(now, facility.timezone);
  const refreshControl = useRefreshControl(useSyncNow());
  const showToast = useToast();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();

  const items = useMemo(
    () => listInboxItems(notifications, facility.timezone),
    [notifications, facility.timezone],
  );
  const unread = notifications.filter((notification) => !notification.read);

  function openNotification({ id, read, bookingId, startsAt }: Notification): void {
    if (!read) markRead.mutate(id);
    if (bookingId) {
      router.push(`/bookings/${bookingId}`);
    } else {
      // An alert about several bookings opens the calendar on the day of the first.
      router.dismissTo(startsAt ? `/?date=${getBusinessDate(facility, startsAt)}` : '/');
    }
  }

  function markAllAsRead(): void {
    markAllRead.mutate(unread, {
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  function renderItem({ item }: { item: InboxItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.dayHeader}>
          <SectionTitle title={formatRelativeDate(item.date, today)} />
        </View>
      );
    }
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <NotificationRow notification={item.notification} now={now} onPress={openNotification} />
      </ListGroupItem>
    );
  }

  const isEmpty = items.length === 0;
  return (
    <Screen
      title={t('title')}
      scrollable={isEmpty}
      padded={isEmpty}
      banner={
        <Column gap="none">
          <ConnectionBanner />
          <PermissionBanner />
        </Column>
      }
      actions={
        <IconButton
          icon="settings-outline"
          aria-label={t('openSettings')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
      footer={
        unread.length > 0 && (
          <Button
            variant="tinted"
            icon="checkmark-done"
            label={t('markAllRead')}
            loading={markAllRead.isPending}
            onPress={markAllAsRead}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          illustration="notifications"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('openCalendar'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // New alerts appear at the top instead of above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingBottom: spacing.lg,
          }}
          {...refreshControl}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
