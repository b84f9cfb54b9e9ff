import { replaceEqualDeep } from '@tanstack/react-query';

import type {
  Block,
  Booking,
  Court,
  Customer,
  Facility,
  FacilityConfig,
  Notification,
  SyncResponse,
} from '@/api/types';
import { addDays, toEpochMs, toLocalDate, type LocalDate } from '@/utils/time';

const MAX_NOTIFICATION_COUNT = 200;

export interface DaySchedule {
  /** The bookings of the business date, cancelled ones included. */
  bookings: Booking[];
  /** The blocks that overlap the date or the next one, where its opening hours may end. */
  blocks: Block[];
}

export interface CacheState {
  facilityConfig: FacilityConfig;
  customers: Customer[];
  /** Latest first. */
  notifications: Notification[];
  /** Only complete days. A change to a missing day is dropped. */
  days: Record<LocalDate, DaySchedule>;
}

export interface CacheChanges {
  facilityConfig?: FacilityConfig | null;
  facility?: Facility;
  courts?: readonly Court[];
  customers?: readonly Customer[];
  bookings?: readonly Booking[];
  blocks?: readonly Block[];
  notifications?: readonly Notification[];
  deletions?: Readonly<SyncResponse['deletions']>;
}

interface Row {
  id: string;
}

/**
 * Inserts or replaces `upserts` and drops the other rows in `removedIds`. Unchanged rows keep their
 * identity, and so does `rows` when nothing changed.
 */
function mergeRows<Item extends Row>(
  rows: Item[],
  upserts: readonly Item[] = [],
  removedIds: ReadonlySet<string> = new Set(),
): Item[] {
  if (upserts.length === 0 && !rows.some((row) => removedIds.has(row.id))) return rows;

  const remainingUpserts = new Map(upserts.map((row) => [row.id, row]));
  const merged: Item[] = [];
  for (const row of rows) {
    const upsert = remainingUpserts.get(row.id);
    remainingUpserts.delete(row.id);
    if (upsert) merged.push(replaceEqualDeep(row, upsert));
    else if (!removedIds.has(row.id)) merged.push(row);
  }
  const result = merged.concat([...remainingUpserts.values()]);
  const isUnchanged =
    result.length === rows.length && result.every((row, index) => row === rows[index]);
  return isUnchanged ? rows : result;
}

/** The ids to take out of wherever they are now: deleted rows, and `upserts`, which may move. */
function getRemovedIds(
  { deletions = [] }: CacheChanges,
  type: SyncResponse['deletions'][number]['type'],
  upserts: readonly Row[] = [],
): Set<string> {
  const deletedRows = deletions.filter((deletion) => deletion.type === type);
  return new Set([...deletedRows, ...upserts].map((row) => row.id));
}

function mergeFacilityConfig(current: FacilityConfig, changes: CacheChanges): FacilityConfig {
  if (changes.facilityConfig) return replaceEqualDeep(current, changes.facilityConfig);
  if (!changes.facility && !changes.courts) return current;
  const courts = [...mergeRows(current.courts, changes.courts)];
  return replaceEqualDeep(current, {
    ...current,
    facility: changes.facility ?? current.facility,
    courts: courts.sort((first, second) => first.sortOrder - second.sortOrder),
  });
}

function mergeNotifications(current: Notification[], changes: CacheChanges): Notification[] {
  const merged = mergeRows(current, changes.notifications, getRemovedIds(changes, 'notification'));
  if (merged === current) return current;
  return merged
    .sort((first, second) => toEpochMs(second.createdAt) - toEpochMs(first.createdAt))
    .slice(0, MAX_NOTIFICATION_COUNT);
}

function mergeDays(
  days: CacheState['days'],
  changes: CacheChanges,
  timezone: string,
): CacheState['days'] {
  const { bookings = [], blocks = [] } = changes;
  const removedBookingIds = getRemovedIds(changes, 'booking', bookings);
  const removedBlockIds = getRemovedIds(changes, 'block', blocks);
  const blockSpans = blocks.map((block) => ({
    block,
    firstDate: addDays(toLocalDate(block.startsAt, timezone), -1),
    lastDate: toLocalDate(toEpochMs(block.endsAt) - 1, timezone),
  }));

  function mergeDay(date: LocalDate, day: DaySchedule): DaySchedule {
    const dayBookings = bookings.filter((booking) => booking.businessDate === date);
    const dayBlocks = blockSpans
      .filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)
      .map(({ block }) => block);
    const merged = {
      bookings: mergeRows(day.bookings, dayBookings, removedBookingIds),
      blocks: mergeRows(day.blocks, dayBlocks, removedBlockIds),
    };
    return merged.bookings === day.bookings && merged.blocks === day.blocks ? day : merged;
  }

  return Object.fromEntries(Object.entries(days).map(([date, day]) => [date, mergeDay(date, day)]));
}

/** Returns `state` after `changes`. Every part that they leave equal keeps its identity. */
export function applyChanges(state: CacheState, changes: CacheChanges): CacheState {
  const facilityConfig = mergeFacilityConfig(state.facilityConfig, changes);
  return {
    facilityConfig,
    customers: mergeRows(state.customers, changes.customers, getRemovedIds(changes, 'customer')),
    notifications: mergeNotifications(state.notifications, changes),
    days: mergeDays(state.days, changes, facilityConfig.facility.timezone),
  };
}
