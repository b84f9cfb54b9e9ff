import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/api/operations';
import type { Clock } from '@/services/types';
import { getBusinessDate } from '@/utils/openingHours';
import { addDays, getWeekStart, listDates, type LocalDate } from '@/utils/time';

import type { FacilityCache } from './facilityCache';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 35;
const WEEK_REQUEST_KEY = ['weekRequest'];

interface ScheduleLoaderOptions {
  api: ApiClient;
  cache: FacilityCache;
  clock: Clock;
  queryClient: QueryClient;
  requestSync(): void;
}

interface WeekQuery {
  queryKey: QueryKey;
  queryFn(context: { signal: AbortSignal }): Promise<null>;
  gcTime: number;
}

/** Loads days into the cache, a week (Monday to Sunday) per request. */
export class ScheduleLoader {
  constructor(private readonly options: ScheduleLoaderOptions) {}

  /** The query that loads the week of `date`. It holds the request's state, not the data. */
  getWeekQuery(date: LocalDate): WeekQuery {
    const weekStart = getWeekStart(date);
    return {
      queryKey: [...WEEK_REQUEST_KEY, weekStart],
      queryFn: ({ signal }) => this.loadWeek(weekStart, signal),
      gcTime: 0,
    };
  }

  /** The dates kept on the device, as whole weeks, from today's onwards and then the past ones. */
  listRetainedDates(): LocalDate[] {
    const facility = this.options.cache.getFacilityConfig()?.facility;
    if (!facility) return [];
    const today = getBusinessDate(facility, this.options.clock.now());
    const firstDate = getWeekStart(addDays(today, -PAST_DAY_COUNT));
    const lastDate = addDays(getWeekStart(addDays(today, FUTURE_DAY_COUNT)), 6);
    return [...listDates(today, lastDate), ...listDates(firstDate, addDays(today, -1))];
  }

  /** Loads the missing retained dates, and repeats the failed requests of mounted screens. */
  async loadMissingDays(): Promise<void> {
    const { cache, queryClient } = this.options;
    void queryClient.refetchQueries(
      { queryKey: WEEK_REQUEST_KEY, type: 'active' },
      { cancelRefetch: false },
    );
    for (const date of this.listRetainedDates()) {
      if (!cache.hasDay(date)) await queryClient.fetchQuery(this.getWeekQuery(date));
    }
  }

  cancelRequests(): void {
    void this.options.queryClient.cancelQueries({ queryKey: WEEK_REQUEST_KEY });
  }

  private async loadWeek(from: LocalDate, signal: AbortSignal): Promise<null> {
    const { api, cache, requestSync } = this.options;
    if (cache.hasDay(from)) return null;
    const to = addDays(from, 6);
    const checkpoint = cache.getCheckpoint();
    const schedule = await api.get('/schedule', { query: { from, to }, signal });
    const latestRevision = cache.getCheckpoint()?.revision;
    cache.applySchedule(listDates(from, to), schedule, checkpoint);
    if (schedule.revision !== latestRevision) requestSync();
    return null;
  }
}
