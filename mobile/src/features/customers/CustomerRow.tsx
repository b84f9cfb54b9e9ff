import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Customer } from '@/api/types';
import { Column, ListGroupItem, Text, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/utils/time';

import { CustomerIdentity } from './CustomerIdentity';

interface CustomerRowProps {
  customer: Customer;
  isFirst: boolean;
  isLast: boolean;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  isFirst,
  isLast,
}: CustomerRowProps): ReactElement {
  const { t } = useTranslation('customers');
  const totals = (
    <Column gap="xxs">
      <Text variant="label" weight="medium" align="right">
        {t('list.bookingCount', { count: customer.bookingCount })}
      </Text>
      {customer.lastVisitDate !== null && (
        <Text variant="caption" align="right">
          {t('list.lastVisit', { date: formatDate(customer.lastVisitDate) })}
        </Text>
      )}
    </Column>
  );
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        style={styles.row}
        onPress={() => router.push({ pathname: '/customers/[id]', params: { id: customer.id } })}
      >
        <CustomerIdentity customer={customer} trailing={totals} />
      </Touchable>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
