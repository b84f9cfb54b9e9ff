import type {
  DeviceSignal,
  FileSharer,
  NotificationPermission,
  SecretStore,
  Services,
  SystemNotifications,
} from '@/services';

import { devControls, openedNotifications } from './devControls';

/** Set this item to `undetermined` or `denied` to see those states. */
const PERMISSION_KEY = 'quadrario.dev.notificationPermission';
/** Set this item to an alert target, as JSON, and reload to launch the app from a notification. */
const LAUNCH_NOTIFICATION_KEY = 'quadrario.dev.launchNotification';

const secretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

// In Chromium, NetInfo listens to `navigator.connection`, which misses the return to online.
const network: DeviceSignal = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    addEventListener('online', notifyListener, subscription);
    addEventListener('offline', notifyListener, subscription);
    notifyListener();
    return () => subscription.abort();
  },
};

const systemNotifications: SystemNotifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'granted',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  async replaceReminders(reminders) {
    devControls.scheduledReminders = reminders;
  },
  async dismissAll() {},
  async clearAll() {
    devControls.scheduledReminders = [];
  },
  onOpen(listener) {
    const launchNotification = localStorage.getItem(LAUNCH_NOTIFICATION_KEY);
    localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
    if (launchNotification) listener(JSON.parse(launchNotification));
    return openedNotifications.subscribe(listener);
  },
};

const fileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => undefined,
};

function recordEvent(events: string[], value: string): void {
  events.push(value);
  console.info(value);
}

/** Stand-ins for what a browser lacks. */
export const browserServices: Partial<Services> = {
  secretStore,
  network,
  systemNotifications,
  fileSharer,
  textSharer: { shareText: async (text) => recordEvent(devControls.sharedTexts, text) },
  urlOpener: {
    openUrl: async (url) => recordEvent(devControls.openedUrls, url),
    openSettings: async () => recordEvent(devControls.openedUrls, 'app-settings:'),
  },
  contactPicker: {
    pickContact: async () => ({ name: 'Helena Duarte', phones: ['(13) 99712-3344'], email: null }),
  },
};
