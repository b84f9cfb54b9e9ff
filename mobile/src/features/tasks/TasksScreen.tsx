import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Screen, SegmentedControl } from '@/components';
import { spacing } from '@/constants/theme';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { PaymentMethodChip } from '@/features/payments/PaymentMethodChip';

import { TaskList } from './TaskList';
import { TASK_TYPES } from './taskRows';
import { useSelectedTaskType } from './useSelectedTaskType';
import { useTaskQueries } from './useTasks';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const queries = useTaskQueries();
  // Every list's response has the counts of all three.
  const type = useSelectedTaskType(queries.confirm);
  const query = queries[type];
  const counts = (query.data ?? queries.confirm.data)?.pages[0]?.counts;
  const options = TASK_TYPES.map((value) => {
    const label = t(`types.${value}`);
    const total = counts?.[value];
    return { value, label: total ? t('typeWithCount', { label, total }) : label };
  });

  return (
    <Screen
      title={t('title')}
      navigation="none"
      actions={<NotificationBell />}
      banner={<ConnectionBanner loadedAt={query.dataUpdatedAt} />}
      scrollable={false}
      padded={false}
    >
      <Column style={styles.header}>
        <SegmentedControl
          aria-label={t('typeLabel')}
          options={options}
          value={type}
          onChange={(value) => router.setParams({ type: value })}
        />
        {type !== 'confirm' && Boolean(counts?.[type]) && (
          <Row>
            <PaymentMethodChip />
          </Row>
        )}
      </Column>
      <TaskList key={type} type={type} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
