import { CancelledError, type QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';

import { getConnectionStatus, type ConnectionStore } from '@/api/connection';
import { ApiError } from '@/api/errors';
import type { ApiClient } from '@/api/operations';
import type { TokenManager } from '@/api/tokenManager';
import type { Services } from '@/services/types';
import { Mutex } from '@/utils/mutex';

import { BookingQueue } from './bookingQueue';
import { CachePersister } from './cachePersister';
import type { EncryptedStore } from './encryptedStore';
import { EventStream } from './eventStream';
import { FacilityCache } from './facilityCache';
import { QueueStore } from './queueStore';
import { ScheduleLoader } from './scheduleLoader';
import { ServerQueries } from './serverQueries';

export const POLL_INTERVAL_MS = 10_000;

interface SyncEngineOptions {
  api: ApiClient;
  connection: ConnectionStore;
  queryClient: QueryClient;
  services: Services;
  storage: EncryptedStore;
  tokens: TokenManager;
}

/**
 * Keeps the cache equal to the server and sends the queue, from `start` until `stop`. Events,
 * polling, writes, reconnection and returning to the foreground all go through `syncNow`.
 */
export class SyncEngine {
  readonly cache: FacilityCache;
  readonly connection: ConnectionStore;
  readonly queue: BookingQueue;
  readonly scheduleLoader: ScheduleLoader;
  readonly serverQueries: ServerQueries;
  private readonly persister: CachePersister;
  private readonly queueStore: QueueStore;
  private readonly stream: EventStream;
  private readonly syncMutex = new Mutex();
  /** Aborted while the engine is stopped. */
  private lifetime = new AbortController();
  private waitingSync: Promise<void> | null = null;
  private pollTimer?: ReturnType<typeof setInterval>;
  private isForeground = true;
  private hasFailedRequest = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { api, connection, queryClient, services, storage, tokens } = options;
    const cache = new FacilityCache(queryClient);
    const requestSync = (): void => void this.syncNow();
    const shared = { api, cache, queryClient, clock: services.clock, requestSync };

    this.lifetime.abort();
    this.cache = cache;
    this.connection = connection;
    this.scheduleLoader = new ScheduleLoader(shared);
    this.serverQueries = new ServerQueries(queryClient);
    this.queueStore = new QueueStore(storage, queryClient);
    this.queue = new BookingQueue({
      ...shared,
      connection,
      store: this.queueStore,
      getSignal: () => this.lifetime.signal,
      handleError: this.handleError,
    });
    this.persister = new CachePersister({
      cache,
      storage,
      crashReporter: services.crashReporter,
      queueStore: this.queueStore,
      scheduleLoader: this.scheduleLoader,
      serverQueries: this.serverQueries,
    });
    this.stream = new EventStream({
      services,
      tokens,
      onConnectionChange: requestSync,
      onRevision: (revision) => this.handleRevision(revision),
    });

    cache.subscribe(() => this.queue.settleCachedBookings());
    connection.subscribe((state, previousState) => {
      const status = getConnectionStatus(state);
      if (status === 'online' && getConnectionStatus(previousState) !== 'online') {
        this.serverQueries.invalidateAll();
        this.updateActivity();
      } else if (state.hasNetwork !== previousState.hasNetwork) {
        this.updateActivity();
      }
    });
  }

  /** Loads the stored queue and cache, then starts syncing without waiting for the network. */
  async start(): Promise<void> {
    if (!this.lifetime.signal.aborted) return;
    await this.queueStore.open();
    await this.persister.restoreCache();
    this.lifetime = new AbortController();
    this.updateActivity();
  }

  /** Cancels requests and empties the memory. What is on disk stays there. */
  async stop(): Promise<void> {
    this.lifetime.abort();
    this.updateActivity();
    this.scheduleLoader.cancelRequests();
    this.persister.cancelSave();
    await this.queueStore.close();
    this.cache.clear();
    this.serverQueries.clear();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateActivity();
    if (!isForeground && !this.lifetime.signal.aborted) void this.persister.saveCache();
  }

  /**
   * Resolves after a sync that started after this call, successful or not. Calls made while one is
   * running share the next.
   */
  syncNow = (): Promise<void> => {
    this.waitingSync ??= this.syncMutex.runExclusive(async () => {
      this.waitingSync = null;
      await this.runSync(this.lifetime.signal).catch(this.handleError);
    });
    return this.waitingSync;
  };

  private async runSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const checkpoint = this.cache.getCheckpoint();
    const query = { since: checkpoint?.cursor };
    const response = await this.options.api.get('/sync', { query, signal });
    const deletedCustomerIds = response.deletions
      .filter(({ type }) => type === 'customer')
      .map(({ id }) => id);
    // Before the cursor passes these deletions, so that a restart cannot skip the erasure.
    if (deletedCustomerIds.length > 0) await this.eraseCustomers(deletedCustomerIds);
    // A write or a schedule reached the cache meanwhile, and may be newer than this response.
    if (this.cache.getCheckpoint() !== checkpoint) return this.runSync(signal);

    this.hasFailedRequest = false;
    this.recordSyncTime();
    if (response.isSnapshot) this.scheduleLoader.cancelRequests();
    if (response.isSnapshot || response.cursor !== checkpoint?.cursor) {
      this.cache.applySync(response);
      if (response.isSnapshot || deletedCustomerIds.length > 0) {
        this.serverQueries.eraseDeletedCustomers(this.cache.getCustomerIds());
      }
      this.serverQueries.invalidateAll();
    }
    void this.queue.flushQueue();
    this.scheduleLoader.loadMissingDays().catch(this.handleError);
  }

  /** Erases the copies outside the cache. A displayed alert has the customer's name but no id. */
  private async eraseCustomers(customerIds: readonly string[]): Promise<void> {
    const { crashReporter, systemNotifications } = this.options.services;
    systemNotifications.dismissAll().catch(crashReporter.reportError);
    await this.queue.eraseCustomers(customerIds);
  }

  private handleRevision(revision: number): void {
    if (revision !== this.cache.getCheckpoint()?.revision) {
      void this.syncNow();
      return;
    }
    this.recordSyncTime();
    // The range of retained dates moves at midnight.
    this.scheduleLoader.loadMissingDays().catch(this.handleError);
  }

  private recordSyncTime(): void {
    this.cache.setLastSyncedAt(this.options.services.clock.now().toISOString());
  }

  /** Holds the stream and the polling timer only while started, in the foreground and connected. */
  private updateActivity(): void {
    clearInterval(this.pollTimer);
    const { hasNetwork } = this.connection.getState();
    if (this.lifetime.signal.aborted || !this.isForeground || !hasNetwork) {
      this.stream.close();
      return;
    }
    this.stream.open();
    this.pollTimer = setInterval(() => this.pollIfNeeded(), POLL_INTERVAL_MS);
    void this.syncNow();
  }

  private pollIfNeeded(): void {
    const isUpToDate =
      this.stream.isConnected &&
      this.connection.getState().isServerReachable &&
      !this.hasFailedRequest &&
      this.queue.listUnsent().length === 0;
    if (!isUpToDate) void this.syncNow();
  }

  /** Polling retries after any failure. Only errors that are not the API's are unexpected. */
  private handleError = (error: unknown): void => {
    if (isCancel(error) || error instanceof CancelledError) return;
    this.hasFailedRequest = true;
    if (!(error instanceof ApiError)) this.options.services.crashReporter.reportError(error);
  };
}
