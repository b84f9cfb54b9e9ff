import { t } from '@/i18n';
import { useConnectionStatus, useFacilityConfig } from '@/sync';
import { formatDateTime } from '@/utils/time';

/** Returns the line that states the last sync time in a message written offline, else null. */
export function useStaleDataNotice(): string | null {
  const { isOnline, lastSyncedAt } = useConnectionStatus();
  const { facility } = useFacilityConfig();
  if (isOnline || lastSyncedAt === null) return null;
  return t('messages:text.staleData', {
    dateTime: formatDateTime(lastSyncedAt, facility.timezone),
  });
}
