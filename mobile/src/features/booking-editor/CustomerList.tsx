import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Customer } from '@/api/types';
import {
  Column,
  EmptyState,
  ListGroup,
  ListGroupItem,
  ListRow,
  Section,
  SectionTitle,
  Touchable,
} from '@/components';
import { spacing } from '@/constants/theme';
import { useToday } from '@/features/calendar/useToday';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { useCustomerSearch } from '@/features/customers/useCustomerSearch';
import { useCachedSchedules, useCustomers, useFacilityConfig } from '@/sync';
import { addDays } from '@/utils/time';

import type { BookingSlot } from './bookingForm';
import { findLikelyCustomers, type LikelyCustomer } from './likelyCustomers';

const COMPARED_DAY_OFFSETS = [-14, -7, 0, 7];

interface CustomerListProps {
  query: string;
  slot: BookingSlot;
  onSelect: (customer: Customer) => void;
  onAdd: () => void;
}

function useLikelyCustomers(slot: BookingSlot): LikelyCustomer[] {
  const { timezone } = useFacilityConfig().facility;
  const customers = useCustomers();
  const today = useToday();
  const dates = useMemo(
    () => COMPARED_DAY_OFFSETS.map((offset) => addDays(slot.date, offset)),
    [slot.date],
  );
  const schedules = useCachedSchedules(dates);
  return useMemo(() => {
    const weekdayBookings = schedules.flatMap((schedule) => schedule?.bookings ?? []);
    return findLikelyCustomers({ customers, slot, timezone, today, weekdayBookings });
  }, [customers, schedules, slot, timezone, today]);
}

export function CustomerList({ query, slot, onSelect, onAdd }: CustomerListProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const matches = useCustomerSearch(query);
  const likelyCustomers = useLikelyCustomers(slot);
  const searchText = query.trim();
  const suggestions = searchText ? [] : likelyCustomers;
  const suggestedIds = new Set(suggestions.map(({ customer }) => customer.id));
  const customers = searchText ? matches : matches.filter(({ id }) => !suggestedIds.has(id));
  const browsingTitle = suggestions.length > 0 ? t('customer.others') : t('customer.all');

  return (
    <FlashList
      data={customers}
      keyExtractor={(customer) => customer.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Each search starts from the top instead of following the row that was in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg,
      }}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ListGroup>
            <ListRow
              icon="person-add-outline"
              title={searchText ? t('customer.addNamed', { query: searchText }) : t('customer.add')}
              onPress={onAdd}
            />
          </ListGroup>
          {suggestions.length > 0 && (
            <Section title={t('customer.suggestions')}>
              <ListGroup>
                {suggestions.map(({ customer, playsAtThisTime }) => (
                  <CustomerOption
                    key={customer.id}
                    customer={customer}
                    subtitle={playsAtThisTime ? t('customer.playsAtThisTime') : undefined}
                    onSelect={onSelect}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
          {customers.length > 0 && (
            <SectionTitle title={searchText ? t('customer.results') : browsingTitle} />
          )}
        </Column>
      }
      ListEmptyComponent={
        searchText ? (
          <View style={styles.noResults}>
            <EmptyState
              compact
              illustration="search"
              title={t('customer.noResultsTitle')}
              message={t('customer.noResultsMessage')}
            />
          </View>
        ) : null
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === customers.length - 1}>
          <CustomerOption customer={item} onSelect={onSelect} />
        </ListGroupItem>
      )}
    />
  );
}

interface CustomerOptionProps {
  customer: Customer;
  subtitle?: string;
  onSelect: (customer: Customer) => void;
}

const CustomerOption = memo(function CustomerOption({
  customer,
  subtitle,
  onSelect,
}: CustomerOptionProps): ReactElement {
  return (
    <Touchable onPress={() => onSelect(customer)} style={styles.option}>
      <CustomerIdentity customer={customer} subtitle={subtitle} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  noResults: { paddingTop: spacing.sm },
  option: { paddingHorizontal: 14, paddingVertical: 10 },
});
