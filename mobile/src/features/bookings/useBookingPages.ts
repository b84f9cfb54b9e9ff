import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Booking } from '@/api/types';

interface BookingPage {
  bookings: Booking[];
  nextCursor: string | null;
}

export type BookingPagesQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface BookingPagesOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

/** Reads a cursor-paged list of bookings. */
export function useBookingPages<Page extends BookingPage>({
  fetchPage,
  ...options
}: BookingPagesOptions<Page>): BookingPagesQuery<Page> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function listPagedBookings(data: InfiniteData<BookingPage> | undefined): Booking[] {
  return data?.pages.flatMap((page) => page.bookings) ?? [];
}

/** For a list's `onEndReached`. After a failed page it waits for the user to retry. */
export function loadNextPage(query: BookingPagesQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
