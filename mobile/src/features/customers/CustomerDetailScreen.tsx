import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApi } from '@/api';
import type { Customer } from '@/api/types';
import {
  Button,
  Card,
  Column,
  ListGroupItem,
  Screen,
  SectionTitle,
  Text,
  useRefreshControl,
} from '@/components';
import { spacing } from '@/constants/theme';
import { BookingPagesStatus } from '@/features/bookings/BookingPagesStatus';
import {
  listPagedBookings,
  loadNextPage,
  useBookingPages,
} from '@/features/bookings/useBookingPages';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { getServerQueryKey, useCustomer } from '@/sync';

import { CustomerBookingRow } from './CustomerBookingRow';
import { CustomerMenu } from './CustomerMenu';
import { CustomerProfile } from './CustomerProfile';
import { RemovedCustomerScreen } from './RemovedCustomerScreen';

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const api = useApi();
  const { id } = customer;
  const history = useBookingPages({
    queryKey: getServerQueryKey('customerBookings', id),
    fetchPage: (cursor, signal) =>
      api.get('/customers/{id}/bookings', { path: { id }, query: { cursor }, signal }),
  });
  const refreshControl = useRefreshControl(history.refetch);
  const bookings = listPagedBookings(history.data);

  return (
    <Screen
      title={t('detail.title')}
      scrollable={false}
      padded={false}
      banner={<ConnectionBanner />}
      actions={
        <>
          <Button
            variant="text"
            size="small"
            label={t('common:edit')}
            onPress={() => router.push({ pathname: '/customers/[id]/edit', params: { id } })}
          />
          <CustomerMenu customer={customer} />
        </>
      }
      footer={
        <Button
          icon="add"
          label={t('detail.newBooking')}
          onPress={() => router.push({ pathname: '/bookings/new', params: { customerId: id } })}
        />
      }
    >
      <FlashList
        {...refreshControl}
        data={bookings}
        keyExtractor={(booking) => booking.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === bookings.length - 1}>
            <CustomerBookingRow booking={item} />
          </ListGroupItem>
        )}
        onEndReached={() => loadNextPage(history)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column style={styles.header}>
            <CustomerProfile
              customer={customer}
              balanceCents={history.data?.pages[0]?.balanceCents ?? 0}
            />
            <SectionTitle title={t('detail.history')} />
          </Column>
        }
        ListEmptyComponent={
          history.data && (
            <Card>
              <Text variant="secondary">{t('detail.emptyHistory')}</Text>
            </Card>
          )
        }
        ListFooterComponent={<BookingPagesStatus query={history} />}
      />
    </Screen>
  );
}

export function CustomerDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useCustomer(id);
  return customer ? <CustomerDetail customer={customer} /> : <RemovedCustomerScreen />;
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
