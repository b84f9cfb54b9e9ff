import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { useNotifications } from '@/sync';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const unreadCount = useNotifications().filter((notification) => !notification.read).length;
  return (
    <IconButton
      icon="notifications-outline"
      aria-label={unreadCount > 0 ? t('bellLabelUnread', { count: unreadCount }) : t('bellLabel')}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
