import type { CrashReporter } from '@/services/types';

import type { EncryptedStore, StoredValue } from './encryptedStore';
import type { FacilityCache, SerializedCache } from './facilityCache';
import type { QueueStore } from './queueStore';
import type { ScheduleLoader } from './scheduleLoader';

/** Increment when a cached type changes; the old cache is then discarded and fetched again. */
const STORED_CACHE: StoredValue = { name: 'cache', formatVersion: 1 };

export const SAVE_THROTTLE_MS = 5000;

interface CachePersisterOptions {
  cache: FacilityCache;
  crashReporter: CrashReporter;
  queueStore: QueueStore;
  scheduleLoader: ScheduleLoader;
  storage: EncryptedStore;
}

/** Writes the cache and its checkpoint to disk as one value, at most once per throttle interval. */
export class CachePersister {
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly options: CachePersisterOptions) {
    options.cache.subscribe(() => {
      this.timer ??= setTimeout(() => void this.saveCache(), SAVE_THROTTLE_MS);
    });
  }

  async restoreCache(): Promise<void> {
    const serialized = await this.options.storage.readValue<SerializedCache>(STORED_CACHE);
    if (serialized) this.options.cache.restore(serialized);
  }

  /** Never rejects: after a failure the previous value is still consistent. */
  async saveCache(): Promise<void> {
    const { cache, crashReporter, queueStore, scheduleLoader, storage } = this.options;
    this.cancelSave();
    const serialized = cache.serialize(scheduleLoader.listRetainedDates());
    if (!serialized) return;
    const savedIds = queueStore.listSavedIds();
    try {
      await storage.writeValue(STORED_CACHE, serialized);
      await queueStore.removeSaved(savedIds);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  cancelSave(): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
  }
}
