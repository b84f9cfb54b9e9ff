import { getCustomerName } from '@/features/customers/customerName';
import { t } from '@/i18n';
import { useNow } from '@/services';
import { useSession } from '@/session';
import { useCustomersById, useFacilityConfig } from '@/sync';
import { formatRelativeDateTime } from '@/utils/time';

import { describeChange, type HistoryEntry } from './historyText';
import { useCourtName } from './useCourtName';

/** Returns a function that words who did something and when: "Hoje às 14:05 · Renata". */
export function useAuthorshipText(): (createdAt: string, userId: string | null) => string {
  const { facility, members } = useFacilityConfig();
  const { me } = useSession();
  const now = useNow();

  function getAuthorName(userId: string | null): string {
    if (userId === null) return t('bookings:history.system');
    if (userId === me?.user.id) return t('bookings:history.you');
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) return t('bookings:history.removedUser');
    return member.name || t('bookings:history.unnamedUser');
  }

  return (createdAt, userId) =>
    `${formatRelativeDateTime(createdAt, now, facility.timezone)} · ${getAuthorName(userId)}`;
}

/** Returns `describeChange` bound to the facility's courts, customers and time zone. */
export function useChangeText(): (entry: HistoryEntry) => string[] {
  const { facility } = useFacilityConfig();
  const customersById = useCustomersById();
  const getCourtName = useCourtName();
  return (entry) =>
    describeChange(entry, {
      timezone: facility.timezone,
      getCourtName,
      getCustomerName: (customerId) => getCustomerName(customersById.get(customerId)),
    });
}
