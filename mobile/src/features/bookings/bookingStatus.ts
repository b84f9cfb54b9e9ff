import type { BookingStatus } from '@/api/types';
import type { IconName } from '@/components';
import { t } from '@/i18n';

export const STATUS_ICONS = {
  pending: 'hourglass-outline',
  confirmed: 'checkmark',
  completed: 'checkmark-done',
  no_show: 'close-circle',
  cancelled: 'ban-outline',
} as const satisfies Record<BookingStatus, IconName>;

export function getStatusLabel(status: BookingStatus): string {
  return t(`bookings:status.${status}`);
}
