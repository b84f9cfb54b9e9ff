import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { isConnectionError } from '@/api/errors';
import type { Block, Booking, Customer, FacilityConfig, Notification } from '@/api/types';
import type { LocalDate } from '@/utils/time';

import type { DaySchedule } from './cacheState';
import { useSyncEngine } from './context';
import { localKeys } from './queryClient';
import { listQueuedCustomers, type QueuedBooking } from './queuedBooking';

const NO_ROWS: readonly never[] = [];

const customerIndexes = new WeakMap<readonly Customer[], Map<string, Customer>>();

/** Builds the index once per list, however many components look a customer up. */
function getCustomerIndex(customers: readonly Customer[]): ReadonlyMap<string, Customer> {
  let index = customerIndexes.get(customers);
  if (!index) {
    index = new Map(customers.map((customer) => [customer.id, customer]));
    customerIndexes.set(customers, index);
  }
  return index;
}

/** Undefined until the first sync, and for a user without a facility. */
export function useOptionalFacilityConfig(): FacilityConfig | undefined {
  return useQuery<FacilityConfig>({ queryKey: localKeys.facilityConfig }).data;
}

/** For member routes, which the route guards mount only once the configuration is loaded. */
export function useFacilityConfig(): FacilityConfig {
  const facilityConfig = useOptionalFacilityConfig();
  if (!facilityConfig) throw new Error('useFacilityConfig was called outside a member route');
  return facilityConfig;
}

export function useQueuedBookings(): readonly QueuedBooking[] {
  return useQuery<QueuedBooking[]>({ queryKey: localKeys.queuedBookings }).data ?? NO_ROWS;
}

function useQueuedCustomers(): readonly Customer[] {
  const { data } = useQuery({
    queryKey: localKeys.queuedBookings,
    select: listQueuedCustomers,
    structuralSharing: true,
  });
  return data?.length ? data : NO_ROWS;
}

/** Every customer, unsorted, including quick-added ones that are still in the queue. */
export function useCustomers(): readonly Customer[] {
  const customers = useQuery<Customer[]>({ queryKey: localKeys.customers }).data ?? NO_ROWS;
  const queuedCustomers = useQueuedCustomers();
  return useMemo(
    () =>
      queuedCustomers.length === 0
        ? customers
        : [...getCustomerIndex([...queuedCustomers, ...customers]).values()],
    [customers, queuedCustomers],
  );
}

export function useCustomersById(): ReadonlyMap<string, Customer> {
  return getCustomerIndex(useCustomers());
}

/** Undefined for a deleted customer. A change to another customer causes no render. */
export function useCustomer(customerId: string | null | undefined): Customer | undefined {
  const selectCustomer = useCallback(
    (customers: Customer[]) => getCustomerIndex(customers).get(customerId ?? ''),
    [customerId],
  );
  const { data: customer } = useQuery({ queryKey: localKeys.customers, select: selectCustomer });
  const queuedCustomers = useQueuedCustomers();
  return customer ?? queuedCustomers.find(({ id }) => id === customerId);
}

/** Latest first. */
export function useNotifications(): readonly Notification[] {
  return useQuery<Notification[]>({ queryKey: localKeys.notifications }).data ?? NO_ROWS;
}

export interface DayScheduleResult {
  /** Undefined when the day is not cached, which says nothing about its slots being free. */
  schedule: DaySchedule | undefined;
  status: 'ready' | 'loading' | 'offline' | 'error';
  retry(): void;
}

/** Reads `date` from the cache, and requests its week only when it is not there. */
export function useDaySchedule(date: LocalDate): DayScheduleResult {
  const { scheduleLoader } = useSyncEngine();
  const { data: schedule } = useQuery<DaySchedule>({ queryKey: localKeys.getDayKey(date) });
  const request = useQuery({ ...scheduleLoader.getWeekQuery(date), enabled: !schedule });
  const { refetch } = request;
  const retry = useCallback(() => void refetch(), [refetch]);

  if (schedule) return { schedule, status: 'ready', retry };
  if (!request.isError || request.isFetching) return { schedule, status: 'loading', retry };
  return { schedule, status: isConnectionError(request.error) ? 'offline' : 'error', retry };
}

function listSchedules(results: UseQueryResult[]): (DaySchedule | undefined)[] {
  return results.map((result) => result.data as DaySchedule | undefined);
}

/** The cached schedule of each of `dates`. Makes no request. */
export function useCachedSchedules(dates: readonly LocalDate[]): (DaySchedule | undefined)[] {
  const queries = dates.map((date) => ({ queryKey: localKeys.getDayKey(date) }));
  return useQueries({ queries, combine: listSchedules });
}

export function useCachedBooking(bookingId: string | null | undefined): Booking | undefined {
  const { cache } = useSyncEngine();
  return useSyncExternalStore(cache.subscribe, () =>
    bookingId ? cache.findBooking(bookingId) : undefined,
  );
}

export function useCachedBlock(blockId: string | null | undefined): Block | undefined {
  const { cache } = useSyncEngine();
  return useSyncExternalStore(cache.subscribe, () =>
    blockId ? cache.findBlock(blockId) : undefined,
  );
}
