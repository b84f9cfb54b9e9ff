import { notifyManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Block, Booking, FacilityConfig, Schedule, SyncResponse } from '@/api/types';
import type { Unsubscribe } from '@/services/types';
import { addDays, type LocalDate } from '@/utils/time';

import { applyChanges, type CacheChanges, type CacheState, type DaySchedule } from './cacheState';
import { localKeys } from './queryClient';

/** The position in the server's change history up to which the cache is complete. */
export interface Checkpoint {
  cursor: string;
  revision: number;
  /** Counts applied syncs. It orders checkpoints, which `revision` cannot do across a restore. */
  sequence: number;
}

export interface SerializedCache {
  state: CacheState;
  checkpoint: Checkpoint;
  lastSyncedAt: string | null;
}

/** The device's copy of the facility's data, held in the query cache with one query per date. */
export class FacilityCache {
  private checkpoint: Checkpoint | null = null;
  /** Unlike `checkpoint.sequence`, it does not go back, so no two syncs share a number. */
  private lastSequence = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly queryClient: QueryClient) {}

  /** Calls `listener` synchronously after each update of the rows. */
  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Every update replaces this object, so its identity shows whether the cache was updated. */
  getCheckpoint(): Checkpoint | null {
    return this.checkpoint;
  }

  getFacilityConfig(): FacilityConfig | undefined {
    return this.queryClient.getQueryData(localKeys.facilityConfig);
  }

  getCustomerIds(): Set<string> {
    return new Set(this.getState()?.customers.map(({ id }) => id));
  }

  hasDay(date: LocalDate): boolean {
    return this.queryClient.getQueryData(localKeys.getDayKey(date)) !== undefined;
  }

  findBooking(bookingId: string): Booking | undefined {
    return this.findRow(bookingId, (day) => day.bookings);
  }

  findBlock(blockId: string): Block | undefined {
    return this.findRow(blockId, (day) => day.blocks);
  }

  setLastSyncedAt(instant: string | null): void {
    this.queryClient.setQueryData(localKeys.lastSyncedAt, instant);
  }

  applySync(response: SyncResponse): void {
    const { cursor, revision, isSnapshot, facilityConfig } = response;
    const state =
      isSnapshot && facilityConfig
        ? { facilityConfig, customers: [], notifications: [], days: {} }
        : this.getState();
    if (!state) throw new Error('The first sync response is not a snapshot');
    const sequence = ++this.lastSequence;
    this.commitState(applyChanges(state, response), { cursor, revision, sequence });
  }

  /** Stores the response to a write that was sent when the cache was at `requestCheckpoint`. */
  applyWrite(changes: CacheChanges, requestCheckpoint: Checkpoint | null): void {
    const state = this.getState();
    if (state) this.commitResponse(applyChanges(state, changes), requestCheckpoint);
  }

  /** Stores the schedule of `dates`, requested when the cache was at `requestCheckpoint`. */
  applySchedule(
    dates: readonly LocalDate[],
    { bookings, blocks }: Schedule,
    requestCheckpoint: Checkpoint | null,
  ): void {
    const state = this.getState();
    if (!state) return;
    const emptyDays = Object.fromEntries(dates.map((date) => [date, { bookings: [], blocks: [] }]));
    const days = { ...state.days, ...emptyDays };
    // The response stops at the last date's closing time, which the owner can later extend.
    const followingBlocks = dates.flatMap((date) => state.days[addDays(date, 1)]?.blocks ?? []);
    const changes = { bookings, blocks: [...followingBlocks, ...blocks] };
    this.commitResponse(applyChanges({ ...state, days }, changes), requestCheckpoint);
  }

  /** Returns the cache with only the days in `dates`, or null before the first sync. */
  serialize(dates: readonly LocalDate[]): SerializedCache | null {
    const state = this.getState();
    if (!state || !this.checkpoint) return null;
    const days = Object.entries(state.days).filter(([date]) => dates.includes(date));
    return {
      state: { ...state, days: Object.fromEntries(days) },
      checkpoint: this.checkpoint,
      lastSyncedAt: this.queryClient.getQueryData(localKeys.lastSyncedAt) ?? null,
    };
  }

  restore({ state, checkpoint, lastSyncedAt }: SerializedCache): void {
    this.lastSequence = checkpoint.sequence;
    this.setLastSyncedAt(lastSyncedAt);
    this.commitState(state, checkpoint);
  }

  clear(): void {
    this.checkpoint = null;
    this.resetQueries(localKeys.all);
  }

  /**
   * A sync applied while the request was in flight may be newer than the response, whose rows then
   * overwrite it. Going back to `requestCheckpoint` makes the next sync deliver those rows again.
   */
  private commitResponse(state: CacheState, requestCheckpoint: Checkpoint | null): void {
    if (!requestCheckpoint || !this.checkpoint) return;
    const isOlder = requestCheckpoint.sequence < this.checkpoint.sequence;
    this.commitState(state, { ...(isOlder ? requestCheckpoint : this.checkpoint) });
  }

  private commitState(state: CacheState, checkpoint: Checkpoint): void {
    this.checkpoint = checkpoint;
    notifyManager.batch(() => {
      this.setIfChanged(localKeys.facilityConfig, state.facilityConfig);
      this.setIfChanged(localKeys.customers, state.customers);
      this.setIfChanged(localKeys.notifications, state.notifications);
      for (const date of Object.keys(this.getDays())) {
        if (!state.days[date]) this.resetQueries(localKeys.getDayKey(date));
      }
      for (const [date, day] of Object.entries(state.days)) {
        this.setIfChanged(localKeys.getDayKey(date), day);
      }
      for (const listener of this.listeners) listener();
    });
  }

  private getState(): CacheState | null {
    const facilityConfig = this.getFacilityConfig();
    if (!facilityConfig) return null;
    return {
      facilityConfig,
      customers: this.queryClient.getQueryData(localKeys.customers) ?? [],
      notifications: this.queryClient.getQueryData(localKeys.notifications) ?? [],
      days: this.getDays(),
    };
  }

  private getDays(): CacheState['days'] {
    const queries = this.queryClient.getQueriesData<DaySchedule>({ queryKey: localKeys.days });
    return Object.fromEntries(queries.flatMap(([key, day]) => (day ? [[key.at(-1), day]] : [])));
  }

  private findRow<Row extends { id: string }>(
    id: string,
    getRows: (day: DaySchedule) => Row[],
  ): Row | undefined {
    for (const day of Object.values(this.getDays())) {
      const row = getRows(day).find((candidate) => candidate.id === id);
      if (row) return row;
    }
    return undefined;
  }

  private setIfChanged(queryKey: QueryKey, data: unknown): void {
    if (this.queryClient.getQueryData(queryKey) !== data) {
      this.queryClient.setQueryData(queryKey, data);
    }
  }

  /** Resetting, unlike removing, keeps mounted components subscribed. */
  private resetQueries(queryKey: QueryKey): void {
    void this.queryClient.resetQueries({ queryKey });
  }
}
