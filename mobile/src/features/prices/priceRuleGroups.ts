import type { Court, PriceRule } from '@/api/types';
import { t } from '@/i18n';
import { WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';

export interface PriceRuleGroup {
  courtId: string | null;
  title: string;
  rules: PriceRule[];
}

function getFirstWeekdayIndex({ weekdays }: PriceRule): number {
  return WEEKDAYS_FROM_MONDAY.findIndex((weekday) => weekdays.includes(weekday));
}

/** Groups `rules` by court, those for all courts first, each group in the order of a week. */
export function groupPriceRules(
  rules: readonly PriceRule[],
  courts: readonly Court[],
): PriceRuleGroup[] {
  const sortedRules = [...rules].sort(
    (left, right) =>
      getFirstWeekdayIndex(left) - getFirstWeekdayIndex(right) ||
      left.start.localeCompare(right.start),
  );
  const scopes = [
    { courtId: null, title: t('prices:allCourts') },
    ...courts
      .filter((court) => court.deletedAt === null)
      .map(({ id, name }) => ({ courtId: id, title: name })),
  ];
  return scopes
    .map((scope) => ({
      ...scope,
      rules: sortedRules.filter((rule) => rule.courtId === scope.courtId),
    }))
    .filter((group) => group.rules.length > 0);
}
