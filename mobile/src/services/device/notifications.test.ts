import * as Notifications from 'expo-notifications';

import { pushGateway, systemNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocked = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

it('reports the notification that launched the app, and clears it', () => {
  const data = { notificationId: 'notification-1', bookingId: 'booking-1' };
  mocked.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  systemNotifications.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(mocked.clearLastNotificationResponse).toHaveBeenCalled();
});

it('cancels only the scheduled reminders that are no longer listed', async () => {
  mocked.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'kept' },
    { identifier: 'cancelled' },
  ]);

  await systemNotifications.replaceReminders([
    { bookingId: 'kept', title: '', body: '', firesAt: new Date(0) },
  ]);

  expect(mocked.cancelScheduledNotificationAsync.mock.calls).toEqual([['cancelled']]);
});

it("treats Android's denied status before the first prompt as undetermined", async () => {
  mocked.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

  expect(await systemNotifications.getPermission()).toBe('undetermined');
});

it('has no device token when permission is denied', async () => {
  mocked.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await pushGateway.register()).toBeNull();
});

it('has no device token in a build without push credentials', async () => {
  mocked.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  mocked.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Not initialized'));

  expect(await pushGateway.register()).toBeNull();
});
