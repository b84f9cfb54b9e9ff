import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { assertStoredFields, useApi, useCreateResource } from '@/api';
import type { ApiSchema } from '@/api/types';
import { useServerQuery, useWrite } from '@/sync';
import { toInterval } from '@/utils/interval';

type CourtClosure = ApiSchema<'CourtClosure'>;
type CreateClosureRequest = ApiSchema<'CreateClosureRequest'>;

export function useClosures(): UseQueryResult<CourtClosure[]> {
  const api = useApi();
  return useServerQuery({
    queryKey: ['closures', 'list'],
    queryFn: ({ signal }) => api.get('/court-closures', { signal }),
  });
}

export function useClosureDetail(id: string): UseQueryResult<ApiSchema<'ClosureDetail'>> {
  const api = useApi();
  return useServerQuery({
    queryKey: ['closures', id],
    queryFn: ({ signal }) => api.get('/court-closures/{id}', { path: { id }, signal }),
  });
}

export function useClosurePreview(
  body: ApiSchema<'PreviewClosureRequest'>,
  isEnabled: boolean,
): UseQueryResult<ApiSchema<'ClosurePreview'>> {
  const api = useApi();
  return useServerQuery({
    queryKey: ['closurePreview', body],
    queryFn: ({ signal }) => api.post('/court-closures/preview', { body, signal }),
    enabled: isEnabled,
  });
}

function toComparedFields(closure: CourtClosure | CreateClosureRequest): object {
  return { ...toInterval(closure), courtIds: [...closure.courtIds].sort(), reason: closure.reason };
}

export function useCreateClosure(): UseMutationResult<CourtClosure, Error, CreateClosureRequest> {
  const api = useApi();
  const createResource = useCreateResource();
  return useWrite({
    mutationFn: (body: CreateClosureRequest) =>
      createResource({
        id: body.id,
        create: () => api.post('/court-closures', { body }),
        reconcile: (stored) => {
          assertStoredFields(toComparedFields(stored), toComparedFields(body));
          return stored;
        },
      }),
  });
}

export function useLiftClosure(): UseMutationResult<CourtClosure, Error, string> {
  const api = useApi();
  return useWrite({
    mutationFn: (id: string) => api.post('/court-closures/{id}/lift', { path: { id } }),
  });
}

export function useMarkNotified(): UseMutationResult<
  unknown,
  Error,
  { id: string; customerId: string }
> {
  const api = useApi();
  return useWrite({
    mutationFn: (path: { id: string; customerId: string }) =>
      api.put('/court-closures/{id}/notified-customers/{customerId}', { path }),
  });
}
