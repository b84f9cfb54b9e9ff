import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, HeroCard, Icon, Row, Text, Touchable, useDisclosure } from '@/components';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/utils/money';

import { ChangeBadge } from './ChangeIndicator';
import { BarChart } from './charts/BarChart';
import { ExplanationSheet } from './ExplanationSheet';
import { describeComparison, getRevenueChange } from './reportChanges';
import { formatAxisLabel, formatRate, formatSubPeriod } from './reportFormats';
import type { Report, SubPeriod } from './reportTypes';

export function RevenueCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const explanationSheet = useDisclosure();
  const { comparison } = report;
  const change = getRevenueChange(comparison);
  const revenue = formatMoney(report.revenueCents);

  return (
    <HeroCard pattern={false}>
      <Column gap="xxs" role="group" aria-label={t('revenue.title')}>
        <Row justify="space-between" style={styles.header}>
          <Touchable
            aria-label={t('revenue.explain')}
            onPress={explanationSheet.open}
            hitSlop={spacing.lg}
            style={styles.title}
          >
            <Text variant="secondary" color="textInverseMuted">
              {t('revenue.title')}
            </Text>
            <Icon name="information-circle-outline" size={16} color="textInverseMuted" />
          </Touchable>
          {change && <ChangeBadge change={change} />}
        </Row>
        <Text variant="display" color="textInverse" numberOfLines={1} adjustsFontSizeToFit>
          {revenue}
        </Text>
        {comparison && change && (
          <Text variant="caption" color="textInverseMuted">
            {t(comparison.isInProgress ? 'revenue.previousSoFar' : 'revenue.previous', {
              amount: formatMoney(comparison.previous.revenueCents),
            })}
          </Text>
        )}
      </Column>
      {report.subPeriods.length > 0 && <RevenueChart report={report} />}
      <ExplanationSheet
        disclosure={explanationSheet}
        figure={{
          title: t('revenue.title'),
          value: revenue,
          explanation: t('revenue.explanation'),
          details: [describeComparison(comparison, (figures) => formatMoney(figures.revenueCents))],
        }}
      />
    </HeroCard>
  );
}

/** Opens with the best sub-period selected. */
function RevenueChart({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const { subPeriods, subPeriodUnit } = report;
  const bars = subPeriods.map((subPeriod) => ({
    value: subPeriod.revenueCents,
    valueLabel: formatMoney(subPeriod.revenueCents),
    axisLabel: formatAxisLabel(subPeriod, subPeriodUnit, subPeriods.length),
  }));
  const best = subPeriods.reduce((left, right) =>
    right.revenueCents > left.revenueCents ? right : left,
  );
  const selected = (touchedIndex !== undefined && subPeriods[touchedIndex]) || best;

  function describeBar(subPeriod: SubPeriod): string {
    return `${formatSubPeriod(subPeriod, subPeriodUnit)}, ${formatMoney(subPeriod.revenueCents)}`;
  }

  const values = subPeriods.filter((subPeriod) => subPeriod.revenueCents > 0).map(describeBar);
  const summary =
    values.length > 0
      ? t('revenue.summary', { best: describeBar(best), values: values.join('; ') })
      : t('revenue.emptySummary');

  return (
    <Column gap="sm">
      <BarChart
        bars={bars}
        summary={summary}
        selectedIndex={subPeriods.indexOf(selected)}
        onSelect={setTouchedIndex}
      />
      <Text variant="caption" weight="medium" color="textInverse" align="center">
        {t('revenue.selection', {
          period: formatSubPeriod(selected, subPeriodUnit),
          rate: formatRate(selected.occupancyRate, 0),
        })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As tall as the badge, so that the card keeps its layout between periods.
  header: { minHeight: 24 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
