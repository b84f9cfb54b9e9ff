import type { CrashReporter } from '@/services/types';

import type { EncryptedStore, StoredValue } from './encryptedStore';
import type { FacilityCache, SerializedCache } from './facilityCache';
import type { QueueStore } from './queueStore';
import type { ScheduleLoader } from './scheduleLoader';
import type { ServerQueries, StoredQuery } from './serverQueries';

/** Increment when a cached type changes; the old cache is then discarded and fetched again. */
const STORED_CACHE: StoredValue = { name: 'cache', formatVersion: 1 };

export const SAVE_THROTTLE_MS = 5000;

interface StoredCache extends SerializedCache {
  serverQueries: StoredQuery[];
}

interface CachePersisterOptions {
  cache: FacilityCache;
  crashReporter: CrashReporter;
  queueStore: QueueStore;
  scheduleLoader: ScheduleLoader;
  serverQueries: ServerQueries;
  storage: EncryptedStore;
}

/** Writes the cache and its checkpoint to disk as one value, at most once per throttle interval. */
export class CachePersister {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private hasUnsavedChanges = false;
  /** The sync time advances with every heartbeat, so it alone schedules no write. */
  private savedSyncTime: string | null = null;

  constructor(private readonly options: CachePersisterOptions) {
    options.cache.subscribe(() => this.scheduleSave());
    options.serverQueries.subscribe(() => this.scheduleSave());
  }

  async restoreCache(): Promise<void> {
    const { cache, serverQueries, storage } = this.options;
    const storedCache = await storage.readValue<StoredCache>(STORED_CACHE);
    if (!storedCache) return;
    cache.restore(storedCache);
    serverQueries.restore(storedCache.serverQueries);
    this.hasUnsavedChanges = false;
    this.savedSyncTime = storedCache.lastSyncedAt;
  }

  /** Skips an unchanged cache. Never rejects: after a failure the previous value is consistent. */
  async saveCache(): Promise<void> {
    const { cache, crashReporter, queueStore, scheduleLoader, serverQueries, storage } =
      this.options;
    this.cancelSave();
    const serialized = cache.serialize(scheduleLoader.listRetainedDates());
    if (!serialized) return;
    if (!this.hasUnsavedChanges && serialized.lastSyncedAt === this.savedSyncTime) return;
    this.hasUnsavedChanges = false;
    this.savedSyncTime = serialized.lastSyncedAt;
    const storedCache: StoredCache = {
      ...serialized,
      serverQueries: serverQueries.serialize(cache.getCustomerIds()),
    };
    const savedIds = queueStore.listSavedIds();
    try {
      await storage.writeValue(STORED_CACHE, storedCache);
      await queueStore.removeSaved(savedIds);
    } catch (error) {
      this.hasUnsavedChanges = true;
      crashReporter.reportError(error);
    }
  }

  cancelSave(): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
  }

  private scheduleSave(): void {
    this.hasUnsavedChanges = true;
    this.timer ??= setTimeout(() => void this.saveCache(), SAVE_THROTTLE_MS);
  }
}
