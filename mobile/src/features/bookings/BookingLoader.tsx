import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, Screen, Skeleton } from '@/components';
import { radii } from '@/constants/theme';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';

import { type BookingQuery, type LoadedBooking, useBooking } from './useBooking';

interface BookingLoaderProps {
  title: string;
  navigation?: 'back' | 'close';
  children: (booking: LoadedBooking, query: BookingQuery) => ReactElement;
}

/** Renders `children` with the route's booking, or the loading, error or deleted state. */
export function BookingLoader({ title, navigation, children }: BookingLoaderProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  if (query.booking) return children(query.booking, query);

  return (
    <Screen title={title} navigation={navigation}>
      {query.isDeleted ? (
        <EmptyState
          illustration="calendar"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{ label: t('detail.backToCalendar'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryPlaceholder query={query}>
          <Skeleton height={120} radius={radii.hero} />
          <ListSkeleton rowCount={3} />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
