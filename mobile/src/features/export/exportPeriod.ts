import type { ApiSchema } from '@/api/types';
import { createPeriod, formatDateRange, type DateRange } from '@/features/reports/reportPeriod';
import { t } from '@/i18n';
import { addMonths, formatDate, type LocalDate } from '@/utils/time';

export const PERIOD_CHOICES = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;

export type PeriodChoice = (typeof PERIOD_CHOICES)[number];
export type ExportPart = ApiSchema<'ExportPart'>;

/** A missing bound leaves that side of the period open. */
export function resolvePeriod(
  choice: PeriodChoice,
  today: LocalDate,
  customRange: DateRange,
): Partial<DateRange> {
  switch (choice) {
    case 'all':
      return {};
    case 'thisMonth':
      return createPeriod('month', today);
    case 'lastMonth':
      return createPeriod('month', addMonths(today, -1));
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };
    case 'custom':
      return customRange;
  }
}

export function formatPartPeriod({ from, to }: ExportPart): string {
  if (from && to) return formatDateRange({ from, to });
  if (from) return t('export:period.since', { date: formatDate(from) });
  return to ? t('export:period.until', { date: formatDate(to) }) : t('export:period.wholeHistory');
}
