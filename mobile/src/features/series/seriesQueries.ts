import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { assertStoredFields, useApi, useCreateResource } from '@/api';
import type { ApiSchema, CreateCustomerRequest } from '@/api/types';
import { useServerQuery, useWrite } from '@/sync';
import { toInterval } from '@/utils/interval';
import type { LocalDate } from '@/utils/time';

import { useToday } from '@/features/calendar/useToday';

type BookingSeries = ApiSchema<'BookingSeries'>;
type SeriesMutation<Variables, Result = BookingSeries> = UseMutationResult<
  Result,
  Error,
  Variables
>;

interface SeriesRequest<Body> {
  path: { id: string };
  body: Body;
}

/** Returns the `YYYY-MM` of `date`. */
export function toMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function useSeriesList(date: LocalDate): UseQueryResult<ApiSchema<'SeriesSummary'>[]> {
  const api = useApi();
  const month = toMonth(date);
  return useServerQuery({
    queryKey: ['series', 'list', month],
    queryFn: ({ signal }) => api.get('/booking-series', { query: { month }, signal }),
  });
}

/** Counts the series that have a next game; undefined until the list has loaded. */
export function useActiveSeriesCount(): number | undefined {
  return useSeriesList(useToday()).data?.filter((summary) => summary.nextBooking).length;
}

export function useSeriesDetail(
  id: string,
  date: LocalDate,
): UseQueryResult<ApiSchema<'SeriesDetail'>> {
  const api = useApi();
  const month = toMonth(date);
  return useServerQuery({
    queryKey: ['series', id, month],
    queryFn: ({ signal }) =>
      api.get('/booking-series/{id}', { path: { id }, query: { month }, signal }),
  });
}

interface CreateSeriesVariables {
  body: ApiSchema<'CreateSeriesRequest'>;
  newCustomer?: CreateCustomerRequest | null;
}

function toComparedFields(series: CreateSeriesVariables['body']): object {
  const { courtId, customerId, sport, intervalWeeks, endDate, note } = series;
  const priceCents = series.priceCents ?? series.expectedPriceCents;
  return {
    ...toInterval(series),
    courtId,
    customerId,
    sport,
    intervalWeeks,
    endDate,
    note,
    priceCents,
  };
}

export function useCreateSeries(): SeriesMutation<CreateSeriesVariables> {
  const api = useApi();
  const createResource = useCreateResource();
  return useWrite({
    mutationFn: async ({ body, newCustomer }: CreateSeriesVariables) => {
      if (newCustomer) await api.post('/customers', { body: newCustomer });
      return createResource({
        id: body.id,
        create: () => api.post('/booking-series', { body }),
        reconcile: (stored) => {
          assertStoredFields(toComparedFields(stored), toComparedFields(body));
          return stored;
        },
      });
    },
  });
}

export function useUpdateSeries(): SeriesMutation<SeriesRequest<ApiSchema<'UpdateSeriesRequest'>>> {
  const api = useApi();
  return useWrite({
    mutationFn: (request: SeriesRequest<ApiSchema<'UpdateSeriesRequest'>>) =>
      api.patch('/booking-series/{id}', request),
  });
}

export function useRepriceSeries(): SeriesMutation<
  SeriesRequest<ApiSchema<'RepriceSeriesRequest'>>
> {
  const api = useApi();
  return useWrite({
    mutationFn: (request: SeriesRequest<ApiSchema<'RepriceSeriesRequest'>>) =>
      api.post('/booking-series/{id}/reprice', request),
  });
}

export function usePayMonth(): SeriesMutation<
  SeriesRequest<ApiSchema<'PayMonthRequest'>>,
  unknown
> {
  const api = useApi();
  return useWrite({
    mutationFn: (request: SeriesRequest<ApiSchema<'PayMonthRequest'>>) =>
      api.post('/booking-series/{id}/payments', request),
  });
}
