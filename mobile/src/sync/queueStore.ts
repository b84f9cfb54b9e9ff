import type { QueryClient } from '@tanstack/react-query';

import { Mutex } from '@/utils/mutex';

import type { EncryptedStore, StoredValue } from './encryptedStore';
import { localKeys } from './queryClient';
import type { QueuedBooking } from './queuedBooking';

/** Unlike the cache, the queue cannot be fetched again: a new version must convert the old one. */
const STORED_QUEUE: StoredValue = { name: 'queue', formatVersion: 1, isIrreplaceable: true };

/** The queue's entries. Each update is on disk before anything else can observe it. */
export class QueueStore {
  /** Null while no facility is open. */
  private entries: QueuedBooking[] | null = null;
  private readonly savedIds = new Set<string>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: EncryptedStore,
    private readonly queryClient: QueryClient,
  ) {}

  open(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.entries = (await this.storage.readValue<QueuedBooking[]>(STORED_QUEUE)) ?? [];
      this.publishEntries();
    });
  }

  /** Waits for the updates already requested; later ones reject. The entries stay on disk. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.entries = null;
      this.savedIds.clear();
      this.publishEntries();
    });
  }

  /** The entries that the server is not known to hold, oldest first. */
  listUnsaved(): QueuedBooking[] {
    return (this.entries ?? []).filter((entry) => !this.savedIds.has(entry.id));
  }

  listSavedIds(): string[] {
    return [...this.savedIds];
  }

  /**
   * Hides the entry but keeps it on disk until `removeSaved`. Were it deleted before the cache is
   * written, a restart without a network would show the booking in neither.
   */
  markSaved(id: string): void {
    if (!this.entries?.some((entry) => entry.id === id)) return;
    this.savedIds.add(id);
    this.publishEntries();
  }

  async removeSaved(ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      await this.updateEntry(id, () => null);
      this.savedIds.delete(id);
    }
  }

  /** Atomically replaces the entry `id` (null when absent) with the result of `getNext`. */
  updateEntry(
    id: string,
    getNext: (current: QueuedBooking | null) => QueuedBooking | null,
  ): Promise<QueuedBooking | null> {
    return this.mutex.runExclusive(async () => {
      if (!this.entries) throw new Error('The booking queue is closed');
      const entriesById = new Map(this.entries.map((entry) => [entry.id, entry]));
      const current = entriesById.get(id) ?? null;
      const next = getNext(current);
      if (next === current) return next;

      if (next) entriesById.set(id, next);
      else entriesById.delete(id);
      const entries = [...entriesById.values()];
      await this.storage.writeValue(STORED_QUEUE, entries);
      this.entries = entries;
      this.publishEntries();
      return next;
    });
  }

  private publishEntries(): void {
    this.queryClient.setQueryData(localKeys.queuedBookings, this.listUnsaved());
  }
}
