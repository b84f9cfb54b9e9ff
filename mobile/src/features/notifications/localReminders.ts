import type { Booking, Customer, FacilityConfig } from '@/api/types';
import { getCustomerName } from '@/features/customers/customerName';
import { t } from '@/i18n';
import type { LocalReminder } from '@/services';
import {
  formatDateTime,
  formatDayMonth,
  formatTime,
  MINUTE_MS,
  toEpochMs,
  toLocalDate,
} from '@/utils/time';

/** iOS keeps this many scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 64;

interface ReminderSource {
  bookings: readonly Booking[];
  config: FacilityConfig;
  customersById: ReadonlyMap<string, Customer>;
  now: Date;
  lastSyncedAt: string;
}

/** The next reminders of the confirmed bookings. Their text says how old the data is. */
export function listLocalReminders(source: ReminderSource): LocalReminder[] {
  const { bookings, config, customersById, now, lastSyncedAt } = source;
  const { timezone, reminderMinutes } = config.facility;
  const syncedAt = formatDateTime(lastSyncedAt, timezone);

  return bookings
    .filter((booking) => booking.status === 'confirmed')
    .map((booking) => ({
      booking,
      firesAtMs: toEpochMs(booking.startsAt) - reminderMinutes * MINUTE_MS,
    }))
    .filter(({ firesAtMs }) => firesAtMs > now.getTime())
    .sort((first, second) => first.firesAtMs - second.firesAtMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ booking, firesAtMs }) => ({
      bookingId: booking.id,
      firesAt: new Date(firesAtMs),
      title: t('notifications:localReminder.title', {
        time: formatTime(booking.startsAt, timezone),
        court: config.courts.find((court) => court.id === booking.courtId)?.name ?? '',
      }),
      body: t('notifications:localReminder.body', {
        customer: getCustomerName(customersById.get(booking.customerId)),
        date: formatDayMonth(toLocalDate(booking.startsAt, timezone)),
        syncedAt,
      }),
    }));
}
