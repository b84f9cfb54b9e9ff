import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, Section, Text } from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { useFacilityConfig } from '@/sync';

import { PriceGapWarnings } from './PriceGapWarnings';
import { PriceRuleCard } from './PriceRuleCard';
import { groupPriceRules } from './priceRuleGroups';
import { usePriceRules } from './usePriceRules';

export function PricesScreen(): ReactElement {
  const { t } = useTranslation('prices');
  const { courts } = useFacilityConfig();
  const query = usePriceRules();
  const groups = groupPriceRules(query.data?.rules ?? [], courts);
  const addAction = {
    label: t('add'),
    icon: 'add',
    onPress: () => router.push('/prices/new'),
  } as const;

  return (
    <Screen
      title={t('title')}
      banner={<ConnectionBanner loadedAt={query.dataUpdatedAt} />}
      footer={groups.length > 0 && <Button {...addAction} />}
      onRefresh={query.refetch}
    >
      {!query.data ? (
        <QueryPlaceholder query={query} />
      ) : groups.length === 0 ? (
        <EmptyState
          illustration="prices"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <PriceGapWarnings gaps={query.data.gaps} />
          {groups.map(({ courtId, title, rules }) => (
            <Section key={courtId ?? 'all'} title={title}>
              {rules.map((rule) => (
                <PriceRuleCard key={rule.id} rule={rule} courtsLabel={title} />
              ))}
            </Section>
          ))}
          {query.data.rules.length > 1 && <Text variant="secondary">{t('precedence')}</Text>}
        </>
      )}
    </Screen>
  );
}
