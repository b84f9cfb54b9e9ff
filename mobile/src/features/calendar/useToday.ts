import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import { getBusinessDate } from '@/utils/openingHours';
import type { LocalDate } from '@/utils/time';

/** Returns the facility's current business date. */
export function useToday(): LocalDate {
  return getBusinessDate(useFacilityConfig().facility, useNow());
}
