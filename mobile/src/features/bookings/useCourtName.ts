import { useCallback } from 'react';

import { t } from '@/i18n';
import { useFacilityConfig } from '@/sync';

/** Returns a function that maps a court id to its name. Deleted courts keep theirs. */
export function useCourtName(): (courtId: string) => string {
  const { courts } = useFacilityConfig();
  return useCallback(
    (courtId) => courts.find(({ id }) => id === courtId)?.name ?? t('bookings:removedCourt'),
    [courts],
  );
}
