import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/api';
import { ErrorState, ListSkeleton } from '@/components';
import { spacing } from '@/constants/theme';

import type { BookingPagesQuery } from './useBookingPages';

/** The footer of a paged list: a skeleton for rows yet to load, or the error with a retry. */
export function BookingPagesStatus({
  query,
}: {
  query: BookingPagesQuery<unknown>;
}): ReactElement | null {
  const isFirstPage = query.data === undefined;
  if (!isFirstPage && !query.hasNextPage) return null;

  const hasFailed = isFirstPage ? query.isError : query.isFetchNextPageError;
  return (
    <View style={!isFirstPage && styles.belowRows}>
      {hasFailed ? (
        <ErrorState
          compact
          offline={isConnectionError(query.error)}
          onRetry={() => (isFirstPage ? query.refetch() : query.fetchNextPage())}
        />
      ) : (
        <ListSkeleton rowCount={isFirstPage ? 4 : 1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  belowRows: { marginTop: spacing.md },
});
