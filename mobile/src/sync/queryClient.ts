import { QueryClient, skipToken, type QueryKey } from '@tanstack/react-query';

import type { LocalDate } from '@/utils/time';

/** Data that the device holds. The sync code writes these queries; they never fetch. */
export const localKeys = {
  all: ['local'],
  facilityConfig: ['local', 'facilityConfig'],
  customers: ['local', 'customers'],
  notifications: ['local', 'notifications'],
  lastSyncedAt: ['local', 'lastSyncedAt'],
  queuedBookings: ['local', 'queuedBookings'],
  days: ['local', 'day'],
  getDayKey: (date: LocalDate): QueryKey => ['local', 'day', date],
} as const;

/** The key of an on-demand query. Every change to the facility's data invalidates all of them. */
export function getServerQueryKey(...parts: QueryKey): QueryKey {
  return ['server', ...parts];
}

/** The on-demand queries, by first key part, whose latest result is stored with the cache. */
export const STORED_SERVER_QUERY_NAMES = ['tasks', 'priceRules', 'series', 'closures'] as const;

export function createQueryClient(): QueryClient {
  // A request made offline fails at once instead of pausing, so that the screen can say why.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(localKeys.all, {
    queryFn: skipToken,
    gcTime: Infinity,
    staleTime: Infinity,
    // `applyChanges` shares rows by id, which survives an insertion; sharing by index does not.
    structuralSharing: false,
  });
  for (const name of STORED_SERVER_QUERY_NAMES) {
    queryClient.setQueryDefaults(getServerQueryKey(name), { gcTime: Infinity });
  }
  return queryClient;
}
