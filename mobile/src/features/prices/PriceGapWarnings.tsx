import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components';
import { useFacilityConfig } from '@/sync';

import { toPriceRuleParams } from './priceRuleForm';
import { describeGap, type PriceGap } from './priceText';

const COLLAPSED_GAP_COUNT = 2;

/** Names each range of opening hours without a price, and opens a rule prefilled for it. */
export function PriceGapWarnings({ gaps }: { gaps: readonly PriceGap[] }): ReactElement {
  const { t } = useTranslation('prices');
  const { courts } = useFacilityConfig();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGaps = isExpanded ? gaps : gaps.slice(0, COLLAPSED_GAP_COUNT);

  return (
    <>
      {visibleGaps.map((gap, index) => (
        <Banner
          key={JSON.stringify(gap)}
          title={index === 0 ? t('gaps.title') : undefined}
          message={describeGap(gap, courts)}
          action={{
            label: t('gaps.define'),
            onPress: () => router.push({ pathname: '/prices/new', params: toPriceRuleParams(gap) }),
          }}
        />
      ))}
      {visibleGaps.length < gaps.length && (
        <Button
          variant="text"
          size="small"
          label={t('gaps.showAll', { total: gaps.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
