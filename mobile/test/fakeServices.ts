import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type {
  AlertTarget,
  Cipher,
  HttpTransport,
  NotificationPermission,
  PickedContact,
  Services,
} from '@/services';

import { API_URL } from './fakeServer';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The device's AES-GCM format on Node's implementation. */
const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
  },
  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
    return Buffer.concat([plaintext, decipher.final()]).toString('utf8');
  },
};

/** What survives when the app is killed. */
export interface FakeDisk {
  rows: Map<string, string>;
  secrets: Map<string, string>;
}

export function copyDisk(disk?: FakeDisk): FakeDisk {
  return { rows: new Map(disk?.rows), secrets: new Map(disk?.secrets) };
}

/** With `initialValue`, a new subscriber receives the latest value at once. */
function createEmitter<Value>(initialValue?: Value) {
  const listeners = new Set<(value: Value) => void>();
  let latestValue = initialValue;
  return {
    emit(value: Value) {
      latestValue = value;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      if (initialValue !== undefined) listener(latestValue as Value);
      return () => void listeners.delete(listener);
    },
  };
}

export interface FakeServicesOptions {
  http: HttpTransport;
  now: string;
  disk?: FakeDisk;
  isOffline?: boolean;
  permission?: NotificationPermission;
}

export function createFakeServices(options: FakeServicesOptions) {
  const { http, disk = copyDisk(), isOffline = false } = options;
  let now = new Date(options.now);
  let permission = options.permission ?? 'granted';
  const receivedPushes = createEmitter<AlertTarget>();
  const openedNotifications = createEmitter<AlertTarget>();

  const services = {
    apiUrl: API_URL,
    appVersion: '1.0.0',
    clock: { now: () => now },
    http,
    network: createEmitter(!isOffline),
    foreground: createEmitter<boolean>(),
    secretStore: {
      getSecret: async (key: string) => disk.secrets.get(key) ?? null,
      setSecret: async (key: string, value: string) => void disk.secrets.set(key, value),
      deleteSecret: async (key: string) => void disk.secrets.delete(key),
    },
    keyValueStore: {
      getAllKeys: async () => [...disk.rows.keys()],
      getItem: async (key: string) => disk.rows.get(key) ?? null,
      multiSet: async (rows: [string, string][]) => rows.forEach((row) => disk.rows.set(...row)),
      multiRemove: async (keys: string[]) => keys.forEach((key) => disk.rows.delete(key)),
    },
    cipher: nodeCipher,
    pushGateway: {
      register: jest.fn(async () => (permission === 'granted' ? 'test-device-token' : null)),
      unregister: jest.fn(async () => undefined),
      onReceive: receivedPushes.subscribe,
    },
    systemNotifications: {
      getPermission: async () => permission,
      requestPermission: jest.fn(async (): Promise<NotificationPermission> => {
        permission = 'granted';
        return permission;
      }),
      replaceReminders: jest.fn(async () => undefined),
      dismissAll: jest.fn(async () => undefined),
      clearAll: jest.fn(async () => undefined),
      onOpen: openedNotifications.subscribe,
    },
    crashReporter: { reportError: jest.fn() },
    fileSharer: { shareFile: jest.fn(async () => undefined), deleteSharedFiles: jest.fn() },
    textSharer: { shareText: jest.fn(async () => undefined) },
    urlOpener: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
    },
    contactPicker: { pickContact: jest.fn(async (): Promise<PickedContact | null> => null) },
    haptics: {
      notifySuccess: jest.fn(),
      notifyError: jest.fn(),
      playImpact: jest.fn(),
      playSelection: jest.fn(),
    },
  } satisfies Services;

  return {
    ...services,
    disk,
    emitPush: receivedPushes.emit,
    openNotification: openedNotifications.emit,
    setNow: (instant: string) => void (now = new Date(instant)),
    setPermission: (value: NotificationPermission) => void (permission = value),
  };
}
