import * as Notifications from 'expo-notifications';

import { t } from '@/i18n';
import { Mutex } from '@/utils/mutex';

import type {
  AlertTarget,
  LocalReminder,
  NotificationPermission,
  PushGateway,
  SystemNotifications,
} from '../types';

/** Also the `defaultChannel` of the expo-notifications plugin in app.config.js. */
const CHANNEL_ID = 'bookings';

const scheduleMutex = new Mutex();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toAlertTarget({ request }: Notifications.Notification): AlertTarget {
  const { notificationId, bookingId } = request.content.data ?? {};
  return {
    notificationId: typeof notificationId === 'string' ? notificationId : null,
    bookingId: typeof bookingId === 'string' ? bookingId : null,
  };
}

/** Does nothing on iOS. Android 13 and later show no permission prompt before a channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 and later report `denied` before the first prompt, so `status` cannot be used.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Scheduling an identifier again replaces it, so an interruption loses no valid reminder. */
async function replaceReminders(reminders: readonly LocalReminder[]): Promise<void> {
  await createChannel();
  const bookingIds = new Set(reminders.map((reminder) => reminder.bookingId));
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    scheduled
      .filter(({ identifier }) => !bookingIds.has(identifier))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(
    reminders.map(({ bookingId, title, body, firesAt }) =>
      Notifications.scheduleNotificationAsync({
        identifier: bookingId,
        content: { title, body, sound: true, data: { bookingId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: firesAt,
          channelId: CHANNEL_ID,
        },
      }),
    ),
  );
}

export const systemNotifications: SystemNotifications = {
  getPermission,

  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  replaceReminders: (reminders) => scheduleMutex.runExclusive(() => replaceReminders(reminders)),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  clearAll: () =>
    scheduleMutex.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onOpen(listener) {
    function consumeResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(toAlertTarget(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    return () => subscription.remove();
  },
};

export const pushGateway: PushGateway = {
  async register() {
    if ((await getPermission()) !== 'granted') return null;
    await createChannel();
    try {
      const token = await Notifications.getDevicePushTokenAsync();
      return String(token.data);
    } catch {
      // A build without the platform's push credentials has no token and uses local reminders.
      return null;
    }
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(toAlertTarget(notification)),
    );
    return () => subscription.remove();
  },
};
