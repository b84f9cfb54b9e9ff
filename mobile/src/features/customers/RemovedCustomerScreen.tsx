import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

export function RemovedCustomerScreen(): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <Screen title={t('detail.title')}>
      <EmptyState
        illustration="shield"
        title={t('removedName')}
        message={t('detail.removedMessage')}
        action={{ label: t('detail.backToList'), onPress: () => router.dismissTo('/customers') }}
      />
    </Screen>
  );
}
