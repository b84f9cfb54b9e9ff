import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

/** Small secrets, held by the Keychain or the Android Keystore. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Authenticated encryption. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(plaintext: string, key: string): Promise<string>;
  /** Rejects when `ciphertext` was altered or `key` is not the one that encrypted it. */
  decrypt(ciphertext: string, key: string): Promise<string>;
}

/** A boolean device state. */
export interface DeviceSignal {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface StreamResponse {
  status: number;
  body: ReadableStream<Uint8Array> | null;
}

export interface HttpTransport {
  adapter: AxiosAdapter;
  fetchStream(
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<StreamResponse>;
}

/** What a push message or a local reminder refers to. */
export interface AlertTarget {
  notificationId: string | null;
  bookingId: string | null;
}

export interface PushGateway {
  /** Resolves to the device token, or to null when permission is denied or push is unavailable. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  /** Reports messages that arrive while the app is in the foreground. */
  onReceive(listener: (target: AlertTarget) => void): Unsubscribe;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalReminder {
  bookingId: string;
  title: string;
  body: string;
  firesAt: Date;
}

/** The operating system's notification center. */
export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders(reminders: readonly LocalReminder[]): Promise<void>;
  /** Removes the displayed notifications, and keeps the scheduled ones. */
  dismissAll(): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  clearAll(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen(listener: (target: AlertTarget) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary files that `shareFile` had to leave for the receiving app. */
  deleteSharedFiles(): void;
}

export interface TextSharer {
  shareText(text: string): Promise<void>;
}

export interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface PickedContact {
  name: string;
  phones: string[];
  email: string | null;
}

export interface ContactPicker {
  /** Resolves to null when the user cancels. Rejects when access to contacts is denied. */
  pickContact(): Promise<PickedContact | null>;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
  playImpact(): void;
  playSelection(): void;
}

/** Everything that the app takes from the device. An entry point passes it to `registerApp`. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  http: HttpTransport;
  /** True while the device has a network connection. */
  network: DeviceSignal;
  /** True while the app is in the foreground. */
  foreground: DeviceSignal;
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  cipher: Cipher;
  pushGateway: PushGateway;
  systemNotifications: SystemNotifications;
  crashReporter: CrashReporter;
  fileSharer: FileSharer;
  textSharer: TextSharer;
  urlOpener: UrlOpener;
  contactPicker: ContactPicker;
  haptics: Haptics;
  /** Rendered under the sign-in form; receives `email` on the code screen. */
  SignInAccessory?: ComponentType<{ email?: string }>;
}
