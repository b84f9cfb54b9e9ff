import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { useSyncNow } from '@/sync';

import { useLocalReminders } from './useLocalReminders';
import { useMarkRead } from './useMarkRead';
import { usePermissionPrompt } from './usePermissionPrompt';
import { usePushRegistration } from './usePushRegistration';
import { useUpcomingBookings } from './useUpcomingBookings';

function useIncomingAlerts(): void {
  const { pushGateway, systemNotifications } = useServices();
  const syncNow = useSyncNow();
  const { mutate: markRead } = useMarkRead();

  useEffect(() => pushGateway.onReceive(() => void syncNow()), [pushGateway, syncNow]);

  useEffect(
    () =>
      systemNotifications.onOpen(({ notificationId, bookingId }) => {
        if (bookingId && notificationId) markRead(notificationId);
        router.push(bookingId ? `/bookings/${encodeURIComponent(bookingId)}` : '/notifications');
      }),
    [markRead, systemNotifications],
  );
}

/** Connects the system's notifications to the app. Mounted while the member routes are. */
export function AlertEffects(): null {
  const bookings = useUpcomingBookings();
  usePushRegistration();
  useLocalReminders(bookings);
  usePermissionPrompt(bookings.some((booking) => booking.status === 'confirmed'));
  useIncomingAlerts();
  return null;
}
