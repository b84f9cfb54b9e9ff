import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Customer } from '@/api/types';
import {
  Column,
  EmptyState,
  Fab,
  Screen,
  SearchField,
  SectionTitle,
  useRefreshControl,
} from '@/components';
import { FAB_CLEARANCE, spacing } from '@/constants/theme';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useCustomers, useSyncNow } from '@/sync';

import { CustomerRow } from './CustomerRow';
import { useCustomerSearch } from './useCustomerSearch';

function openNewCustomer(query = ''): void {
  router.push({ pathname: '/customers/new', params: query ? { query } : {} });
}

function CustomerList(): ReactElement {
  const { t } = useTranslation('customers');
  const [query, setQuery] = useState('');
  const customers = useCustomerSearch(query);
  const refreshControl = useRefreshControl(useSyncNow());
  const listRef = useRef<FlashListRef<Customer>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Column style={styles.header}>
        <SearchField value={query} onChangeText={changeQuery} placeholder={t('list.search')} />
        {customers.length > 0 && (
          <SectionTitle title={t('list.count', { count: customers.length })} />
        )}
      </Column>
      <FlashList
        {...refreshControl}
        ref={listRef}
        data={customers}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CustomerRow
            customer={item}
            isFirst={index === 0}
            isLast={index === customers.length - 1}
          />
        )}
        // By default the list follows its first visible row, which would scroll past new results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title={t('list.noResultsTitle')}
            message={t('list.noResultsMessage')}
            action={{ label: t('list.addSearched'), onPress: () => openNewCustomer(query) }}
          />
        }
      />
    </>
  );
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation('customers');
  const hasCustomers = useCustomers().length > 0;
  const addAction = { label: t('list.add'), onPress: () => openNewCustomer() };

  return (
    <Screen
      title={t('title')}
      navigation="none"
      actions={<NotificationBell />}
      banner={<ConnectionBanner />}
      scrollable={!hasCustomers}
      padded={!hasCustomers}
      fab={
        hasCustomers && (
          <Fab icon="person-add" aria-label={addAction.label} onPress={addAction.onPress} />
        )
      }
    >
      {hasCustomers ? (
        <CustomerList />
      ) : (
        <EmptyState
          illustration="customers"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ ...addAction, icon: 'add' }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
});
