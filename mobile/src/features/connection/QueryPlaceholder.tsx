import type { ReactNode } from 'react';

import { isConnectionError } from '@/api';
import { ErrorState, ListSkeleton } from '@/components';

interface QueryPlaceholderProps {
  query: { error: unknown; refetch: () => unknown };
  /** Replaces the default skeleton of three rows. */
  children?: ReactNode;
}

/** Stands in for the data of an on-demand `query`: a skeleton, or the error with a retry. */
export function QueryPlaceholder({ query, children }: QueryPlaceholderProps): ReactNode {
  if (!query.error) return children ?? <ListSkeleton rowCount={3} />;
  return <ErrorState offline={isConnectionError(query.error)} onRetry={() => query.refetch()} />;
}
