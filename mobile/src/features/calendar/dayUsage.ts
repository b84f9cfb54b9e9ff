import type { FacilityConfig } from '@/api/types';
import { getOverlapMs, toInterval } from '@/utils/interval';
import { getOpenInterval } from '@/utils/openingHours';
import type { DayAllocations } from '@/utils/slots';
import { type LocalDate, MINUTE_MS } from '@/utils/time';

import { listActiveCourts } from './activeCourts';

export interface DayUsage {
  bookedMinutes: number;
  /** Open minutes of the active courts, without the blocked ones. */
  availableMinutes: number;
  bookedPercent: number;
}

/**
 * Measures how full a day is, or returns null when the facility is closed. Unlike a report's
 * occupancy it counts pending bookings, because they hold their slot too.
 */
export function measureDayUsage(
  { facility, courts }: Pick<FacilityConfig, 'facility' | 'courts'>,
  date: LocalDate,
  { bookings, blocks }: DayAllocations,
): DayUsage | null {
  const openInterval = getOpenInterval(facility, date);
  if (!openInterval) return null;
  const courtIds = new Set(listActiveCourts(courts).map((court) => court.id));

  const sumOpenMinutes = (allocations: DayAllocations['blocks']): number =>
    allocations
      .filter((allocation) => courtIds.has(allocation.courtId))
      .reduce((sum, allocation) => sum + getOverlapMs(toInterval(allocation), openInterval), 0) /
    MINUTE_MS;

  const openMinutes = (courtIds.size * (openInterval.end - openInterval.start)) / MINUTE_MS;
  const availableMinutes = openMinutes - sumOpenMinutes(blocks);
  const bookedMinutes = sumOpenMinutes(bookings.filter(({ status }) => status !== 'cancelled'));
  const bookedPercent = availableMinutes && Math.round((100 * bookedMinutes) / availableMinutes);
  return { bookedMinutes, availableMinutes, bookedPercent };
}
