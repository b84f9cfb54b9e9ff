import * as v from 'valibot';

import type { FacilityConfig, PriceRule } from '@/api/types';
import { coversActiveCourts } from '@/features/calendar/activeCourts';
import { amountSchema } from '@/features/payments/amountSchema';
import { t } from '@/i18n';
import { WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';
import { formatAmount } from '@/utils/money';
import { toMinuteRange } from '@/utils/openingHours';
import { listCourtSports } from '@/utils/sports';
import { formatTimeOfDay, MINUTES_PER_DAY } from '@/utils/time';

import { type PriceGap } from './priceText';

const timeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[03]0$/));

export const priceRuleSchema = v.object({
  pricePerHourCents: amountSchema,
  /** Empty means all courts. */
  courtIds: v.array(v.string()),
  sport: v.nullable(v.string()),
  weekdays: v.pipe(v.array(v.number()), v.nonEmpty(t('prices:form.weekdaysRequired'))),
  start: timeSchema,
  end: timeSchema,
});

export type PriceRuleValues = v.InferInput<typeof priceRuleSchema>;
export type PriceRuleFields = v.InferOutput<typeof priceRuleSchema>;

/** The route parameters of a prefilled rule. `courtIds` and `weekdays` are comma-separated. */
export type PriceRuleParams = Partial<
  Record<'courtIds' | 'sport' | 'weekdays' | 'start' | 'end', string>
>;

export function toPriceRuleParams({
  courtIds,
  sport,
  weekdays,
  start,
  end,
}: PriceGap): PriceRuleParams {
  return {
    courtIds: courtIds.join(),
    weekdays: weekdays.join(),
    start,
    end,
    ...(sport && { sport }),
  };
}

export function toPriceRuleValues(rule: PriceRule): PriceRuleValues {
  const { courtId, sport, weekdays, start, end } = rule;
  const pricePerHourCents = formatAmount(rule.pricePerHourCents);
  return { pricePerHourCents, courtIds: courtId ? [courtId] : [], sport, weekdays, start, end };
}

/** Returns the hours from the earliest opening to the latest closing, at most a whole day. */
function getWidestHours({ facility }: FacilityConfig): { start: string; end: string } {
  const ranges = facility.openingHours.map(({ open, close }) => toMinuteRange(open, close));
  const startMinute = Math.min(...ranges.map((range) => range.startMinute));
  const endMinute = Math.max(...ranges.map((range) => range.endMinute));
  return ranges.length === 0 || endMinute - startMinute >= MINUTES_PER_DAY
    ? { start: '00:00', end: '00:00' }
    : { start: formatTimeOfDay(startMinute), end: formatTimeOfDay(endMinute) };
}

/** A missing or invalid parameter takes the value that covers all opening hours and courts. */
export function createPriceRuleValues(
  params: PriceRuleParams,
  config: FacilityConfig,
): PriceRuleValues {
  const courts = config.courts.filter((court) => court.deletedAt === null);
  const courtIds = courts
    .map(({ id }) => id)
    .filter((id) => params.courtIds?.split(',').includes(id));
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((day) =>
    params.weekdays?.split(',').includes(String(day)),
  );
  const hours = getWidestHours(config);
  return {
    pricePerHourCents: '',
    courtIds: coversActiveCourts(courtIds, courts) ? [] : courtIds,
    sport: listCourtSports(courts).find((sport) => sport === params.sport) ?? null,
    weekdays: weekdays.length > 0 ? weekdays : [...WEEKDAYS_FROM_MONDAY],
    start: v.is(timeSchema, params.start) ? params.start : hours.start,
    end: v.is(timeSchema, params.end) ? params.end : hours.end,
  };
}

/** Explains hours that run past midnight. */
export function describeOvernightHours(start: string, end: string): string | undefined {
  if (start === end) return t('prices:form.coversFullDay');
  return end < start && end !== '00:00' ? t('prices:form.endsNextDay', { time: end }) : undefined;
}
