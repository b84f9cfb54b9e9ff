import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getConnectionStatus, type ConnectionStatus } from '@/api/connection';
import { ApiError } from '@/api/errors';

import type { BookingQueue } from './bookingQueue';
import type { CacheChanges } from './cacheState';
import { useSyncEngine } from './context';
import { getServerQueryKey, localKeys } from './queryClient';

/** `useQuery` for data that is not synced. It refetches after every change and on reconnection. */
export function useServerQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, queryKey: getServerQueryKey(...options.queryKey) });
}

export interface WriteOptions<Result, Variables> extends UseMutationOptions<
  Result,
  Error,
  Variables
> {
  mutationFn(variables: Variables): Promise<Result>;
  /** What to put in the cache at once. Without it, the write resolves after the following sync. */
  getChanges?(result: Result, variables: Variables): CacheChanges;
}

/** `useMutation` for a write that needs a connection. The cache shows it when it resolves. */
export function useWrite<Result, Variables = void>({
  mutationFn,
  getChanges,
  ...options
}: WriteOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const engine = useSyncEngine();

  async function sendWrite(variables: Variables): Promise<Result> {
    const checkpoint = engine.cache.getCheckpoint();
    let result: Result;
    try {
      result = await mutationFn(variables);
    } catch (error) {
      // These statuses mean that the user acted on outdated data.
      const isOutdated = error instanceof ApiError && [404, 409].includes(error.status ?? 0);
      if (isOutdated) void engine.syncNow();
      throw error;
    }

    if (getChanges) engine.cache.applyWrite(getChanges(result, variables), checkpoint);
    engine.serverQueries.invalidateAll();
    const sync = engine.syncNow();
    if (!getChanges) await sync;
    return result;
  }

  return useMutation({ ...options, mutationFn: sendWrite });
}

export function useBookingQueue(): Pick<BookingQueue, 'submitBooking' | 'discardBooking'> {
  return useSyncEngine().queue;
}

/** Returns a function that syncs and never rejects, for pull to refresh. */
export function useSyncNow(): () => Promise<void> {
  return useSyncEngine().syncNow;
}

export interface ConnectionSummary {
  isOnline: boolean;
  status: ConnectionStatus;
  /** When the cache was last known to equal the server. */
  lastSyncedAt: string | null;
}

export function useConnectionStatus(): ConnectionSummary {
  const status = useStore(useSyncEngine().connection, getConnectionStatus);
  const isOnline = status === 'online';
  // Every heartbeat updates the time, so it causes a render only while the connection is down.
  const { data: lastSyncedAt = null } = useQuery<string | null>({
    queryKey: localKeys.lastSyncedAt,
    notifyOnChangeProps: isOnline ? [] : ['data'],
  });
  return { isOnline, status, lastSyncedAt };
}
