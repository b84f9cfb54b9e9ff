import { t } from '@/i18n';

import { formatNumber } from './reportFormats';
import { formatDateRange } from './reportPeriod';
import type { ComparedFigures, PeriodComparison } from './reportTypes';

/** How a figure moved since the previous period. */
export interface Change {
  direction: 'up' | 'down' | 'unchanged';
  /** The size of the change, without a sign. */
  text: string;
  spokenText: string;
}

function buildChange(roundedDifference: number, text: string): Change {
  const movement = roundedDifference > 0 ? 'up' : 'down';
  const direction = roundedDifference === 0 ? 'unchanged' : movement;
  return { direction, text, spokenText: t(`reports:comparison.${direction}`, { change: text }) };
}

/** In percent. Returns null when the previous period had no revenue to compare with. */
export function getRevenueChange(comparison: PeriodComparison | null): Change | null {
  if (!comparison?.previous.revenueCents) return null;
  const { current, previous } = comparison;
  const percent = Math.round((current.revenueCents / previous.revenueCents - 1) * 100);
  return buildChange(percent, `${formatNumber(Math.abs(percent))}%`);
}

/** In percentage points. Returns null when the previous period had no bookings to compare with. */
export function getOccupancyChange(comparison: PeriodComparison | null): Change | null {
  if (!comparison?.previous.occupancyRate || comparison.current.occupancyRate === null) return null;
  const difference = comparison.current.occupancyRate - comparison.previous.occupancyRate;
  const points = Math.round(difference * 1000) / 10;
  const value = formatNumber(Math.abs(points), 1);
  return buildChange(points, t('reports:comparison.points', { value }));
}

/** A sentence that says which values were compared. */
export function describeComparison(
  comparison: PeriodComparison | null,
  formatFigure: (figures: ComparedFigures) => string,
): string | undefined {
  if (!comparison) return undefined;
  return t(comparison.isInProgress ? 'reports:comparison.inProgress' : 'reports:comparison.full', {
    current: formatFigure(comparison.current),
    previous: formatFigure(comparison.previous),
    period: formatDateRange(comparison.previous),
  });
}
