import type { Notification } from '@/api/types';
import { toLocalDate, type LocalDate } from '@/utils/time';

export type InboxItem =
  | { type: 'header'; key: string; date: LocalDate }
  | { type: 'row'; key: string; notification: Notification; isFirst: boolean; isLast: boolean };

/** Flattens `notifications`, which are sorted latest first, into a header and rows for each day. */
export function listInboxItems(
  notifications: readonly Notification[],
  timezone: string,
): InboxItem[] {
  const dates = notifications.map(({ createdAt }) => toLocalDate(createdAt, timezone));
  return notifications.flatMap((notification, index): InboxItem[] => {
    const date = dates[index] as LocalDate;
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const row: InboxItem = { type: 'row', key: notification.id, notification, isFirst, isLast };
    return isFirst ? [{ type: 'header', key: date, date }, row] : [row];
  });
}
