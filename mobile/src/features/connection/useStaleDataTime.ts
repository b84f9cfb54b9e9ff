import { useConnectionStatus } from '@/sync';
import { toEpochMs } from '@/utils/time';

/**
 * Returns when the data on screen was last known to be current, or null while online. `loadedAt` is
 * the `dataUpdatedAt` of an on-demand query, whose result can be days older than the last sync.
 */
export function useStaleDataTime(loadedAt?: number): number | null {
  const { isOnline, lastSyncedAt } = useConnectionStatus();
  if (isOnline || lastSyncedAt === null) return null;
  // `dataUpdatedAt` is 0 for a query without data.
  return Math.min(toEpochMs(lastSyncedAt), loadedAt || Infinity);
}
