import { useStaleDataTime } from '@/features/connection/useStaleDataTime';
import { t } from '@/i18n';
import { useFacilityConfig } from '@/sync';
import { formatDateTime } from '@/utils/time';

/** Returns the line that states the data's age in a message written offline, else null. */
export function useStaleDataNotice(loadedAt?: number): string | null {
  const updatedAt = useStaleDataTime(loadedAt);
  const { facility } = useFacilityConfig();
  if (updatedAt === null) return null;
  return t('messages:text.staleData', {
    dateTime: formatDateTime(updatedAt, facility.timezone),
  });
}
