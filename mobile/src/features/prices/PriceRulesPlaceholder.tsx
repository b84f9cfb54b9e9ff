import type { ReactElement } from 'react';

import { isConnectionError } from '@/api';
import { ErrorState, ListSkeleton } from '@/components';

import type { PriceRulesQuery } from './usePriceRules';

/** Shown while `query` has no data. */
export function PriceRulesPlaceholder({ query }: { query: PriceRulesQuery }): ReactElement {
  return query.isError ? (
    <ErrorState offline={isConnectionError(query.error)} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCount={4} />
  );
}
