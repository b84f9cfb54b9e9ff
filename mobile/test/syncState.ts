import type { Customer } from '@/api/types';
import type { DaySchedule, QueuedBooking } from '@/sync';
import { localKeys } from '@/sync/queryClient';

import { flushPromises, type TestApp } from './app';
import { TODAY } from './builders';

export function getDay({ runtime }: TestApp, date = TODAY) {
  return runtime.queryClient.getQueryData<DaySchedule>(localKeys.getDayKey(date));
}

export function getCustomers({ runtime }: TestApp) {
  return runtime.queryClient.getQueryData<Customer[]>(localKeys.customers);
}

export function getQueue({ runtime }: TestApp) {
  return runtime.queryClient.getQueryData<QueuedBooking[]>(localKeys.queuedBookings) ?? [];
}

/** Syncs, and waits for the queue and the schedule requests that follow. */
export async function syncApp({ runtime }: TestApp) {
  await runtime.syncEngine.syncNow();
  await flushPromises();
}

export async function setNetwork({ services }: TestApp, hasNetwork: boolean) {
  services.network.emit(hasNetwork);
  await flushPromises();
}

/** Going to the background writes the cache to disk. */
export async function setForeground({ services }: TestApp, isForeground: boolean) {
  services.foreground.emit(isForeground);
  await flushPromises();
}

export async function saveCache(app: TestApp) {
  await setForeground(app, false);
  await setForeground(app, true);
}

/** A promise that the test resolves, to hold a response back. */
export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
