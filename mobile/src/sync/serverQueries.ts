import {
  replaceEqualDeep,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/types';
import { DAY_MS } from '@/utils/time';

import { getServerQueryKey, STORED_SERVER_QUERY_NAMES } from './queryClient';

/** Bounds the stored results, since each month and each series that was opened adds one. */
const MAX_STORED_AGE_MS = 7 * DAY_MS;

export interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function isStoredQuery({ queryKey: [scope, name], state }: Query): boolean {
  return (
    scope === getServerQueryKey()[0] &&
    STORED_SERVER_QUERY_NAMES.some((storedName) => storedName === name) &&
    state.data !== undefined
  );
}

/** Returns `data` without the free text of the rows whose customer is not in `customerIds`. */
function eraseCustomerText(data: unknown, customerIds: ReadonlySet<string>): unknown {
  if (Array.isArray(data)) return data.map((item) => eraseCustomerText(item, customerIds));
  if (typeof data !== 'object' || data === null) return data;

  const row = Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, eraseCustomerText(value, customerIds)]),
  );
  if (typeof row.customerId !== 'string' || customerIds.has(row.customerId)) return row;
  return {
    ...row,
    ...('note' in row && { note: '' }),
    ...('cancelReason' in row && { cancelReason: null }),
  };
}

/** Restoring every page of an infinite query would make each refetch request them all. */
function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** The results of on-demand queries, which `/sync` does not deliver. */
export class ServerQueries {
  constructor(private readonly queryClient: QueryClient) {}

  /** Calls `listener` when a result that is stored on the device changes. */
  subscribe(listener: () => void): Unsubscribe {
    const latestData = new WeakMap<Query, unknown>();
    return this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'updated' || !isStoredQuery(query)) return;
      if (latestData.get(query) !== query.state.data) listener();
      latestData.set(query, query.state.data);
    });
  }

  invalidateAll(): void {
    void this.queryClient.invalidateQueries({ queryKey: getServerQueryKey() });
    // Invalidation does not restart a first request, whose response may predate the change.
    for (const { queryKey, promise, state } of this.listQueries()) {
      if (state.data !== undefined || state.fetchStatus !== 'fetching') continue;
      promise?.then(
        () => this.queryClient.invalidateQueries({ queryKey, exact: true }),
        () => undefined,
      );
    }
  }

  /** Erases the notes and cancellation reasons of every customer who is not in `customerIds`. */
  eraseDeletedCustomers(customerIds: ReadonlySet<string>): void {
    for (const { queryKey, state } of this.listQueries()) {
      const data = replaceEqualDeep(state.data, eraseCustomerText(state.data, customerIds));
      if (data === state.data) continue;
      this.queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
  }

  /** Takes `customerIds` because a response that predates a deletion can arrive after it. */
  serialize(customerIds: ReadonlySet<string>): StoredQuery[] {
    return this.listQueries()
      .filter(isStoredQuery)
      .filter(({ state }) => Date.now() - state.dataUpdatedAt < MAX_STORED_AGE_MS)
      .map(({ queryKey, state }) => ({
        queryKey,
        data: eraseCustomerText(keepFirstPage(state.data), customerIds),
        updatedAt: state.dataUpdatedAt,
      }));
  }

  restore(storedQueries: readonly StoredQuery[]): void {
    for (const { queryKey, data, updatedAt } of storedQueries) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    this.invalidateAll();
  }

  clear(): void {
    this.queryClient.removeQueries({ queryKey: getServerQueryKey() });
  }

  private listQueries(): Query[] {
    return this.queryClient.getQueryCache().findAll({ queryKey: getServerQueryKey() });
  }
}
