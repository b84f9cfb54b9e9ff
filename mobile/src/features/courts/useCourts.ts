import { useMemo } from 'react';

import type { Court } from '@/api/types';
import { useFacilityConfig } from '@/sync';

/** Returns the courts that have not been deleted, active or not, in calendar order. */
export function useCourts(): Court[] {
  const { courts } = useFacilityConfig();
  return useMemo(
    () =>
      courts
        .filter((court) => court.deletedAt === null)
        .sort((first, second) => first.sortOrder - second.sortOrder),
    [courts],
  );
}
