import type { AlertTarget, LocalReminder, Unsubscribe } from '@/services';

function createEmitter<Value>(): {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
} {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const receivedPushes = createEmitter<AlertTarget>();
export const openedNotifications = createEmitter<AlertTarget>();

/** Drives and observes the stand-ins. It is `globalThis.quadrarioDev` in the console and in tests. */
export const devControls = {
  /** Delivers a push message while the app is open. */
  emitPush: receivedPushes.emit,
  /** Taps a notification. */
  openNotification: openedNotifications.emit,
  scheduledReminders: [] as readonly LocalReminder[],
  sharedTexts: [] as string[],
  openedUrls: [] as string[],
};

Object.assign(globalThis, { quadrarioDev: devControls });
