import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceRule } from '@/api/types';
import { Card, Column, Icon, Row, Text, WeekdayPills } from '@/components';
import { formatMoney } from '@/utils/money';

import { formatRuleHours, formatRuleSport, formatWeekdays } from './priceText';

interface PriceRuleCardProps {
  rule: PriceRule;
  courtsLabel: string;
}

export function PriceRuleCard({ rule, courtsLabel }: PriceRuleCardProps): ReactElement {
  const { t } = useTranslation('prices');
  const hours = formatRuleHours(rule);
  const sport = formatRuleSport(rule.sport);
  const price = formatMoney(rule.pricePerHourCents);
  const weekdays = formatWeekdays(rule.weekdays);
  return (
    <Card
      aria-label={t('ruleLabel', { courts: courtsLabel, sport, weekdays, hours, price })}
      onPress={() => router.push({ pathname: '/prices/[id]', params: { id: rule.id } })}
    >
      <Row>
        <Column gap="none" flex>
          <Text variant="bodyStrong" tabular>
            {hours}
          </Text>
          <Text variant="secondary">{sport}</Text>
        </Column>
        <Text variant="heading" color="primaryDark" tabular>
          {price}
          <Text variant="secondary">{t('perHour')}</Text>
        </Text>
        <Icon name="chevron-forward" size={18} color="textDisabled" />
      </Row>
      <WeekdayPills values={rule.weekdays} />
    </Card>
  );
}
