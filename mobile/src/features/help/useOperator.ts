import { useEffect } from 'react';

import { useApi } from '@/api';
import type { ApiSchema } from '@/api/types';
import { usePreference, useServerQuery } from '@/sync';

type Operator = ApiSchema<'Operator'>;

/** Returns who runs the service, from the server or from its last answer; null before the first. */
export function useOperator(): Operator | null {
  const api = useApi();
  const [storedOperator, storeOperator] = usePreference<Operator | null>('operator', null);
  const { data: operator } = useServerQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => api.get('/operator', { signal }),
  });

  useEffect(() => {
    if (operator) storeOperator(operator);
  }, [operator, storeOperator]);

  return operator ?? storedOperator;
}
