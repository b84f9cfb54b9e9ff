import type { Court } from '@/api/types';
import { coversActiveCourts } from '@/features/calendar/activeCourts';
import { t } from '@/i18n';

/** Names the courts of `courtIds`, or says "all" when they include every active one. */
export function formatCourtNames(courts: readonly Court[], courtIds: readonly string[]): string {
  const isEveryCourt = courtIds.length > 1 && coversActiveCourts(courtIds, courts);
  if (isEveryCourt) return t('closures:allCourts');
  return courts
    .filter((court) => courtIds.includes(court.id))
    .map((court) => court.name)
    .join(', ');
}
