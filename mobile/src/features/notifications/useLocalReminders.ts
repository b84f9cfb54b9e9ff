import { useEffect } from 'react';

import type { Booking } from '@/api/types';
import { useServices } from '@/services';
import { useSession } from '@/session';
import { useConnectionStatus, useCustomersById, useFacilityConfig } from '@/sync';

import { listLocalReminders } from './localReminders';
import { useNotificationPermission } from './useNotificationPermission';
import { useIsPushActive } from './usePushRegistration';

/** Keeps the system's scheduled reminders equal to `bookings` while push cannot deliver them. */
export function useLocalReminders(bookings: readonly Booking[]): void {
  const { clock, crashReporter, systemNotifications } = useServices();
  const config = useFacilityConfig();
  const customersById = useCustomersById();
  const { lastSyncedAt } = useConnectionStatus();
  const { permission } = useNotificationPermission();
  const isPushActive = useIsPushActive();
  const isReminderOn = useSession().me?.notificationSettings.reminder === true;
  const isEnabled = isReminderOn && !isPushActive;

  useEffect(() => {
    if (permission !== 'granted' || !lastSyncedAt) return;
    const reminders = isEnabled
      ? listLocalReminders({ bookings, config, customersById, lastSyncedAt, now: clock.now() })
      : [];
    systemNotifications.replaceReminders(reminders).catch(crashReporter.reportError);
  }, [
    bookings,
    clock,
    config,
    crashReporter,
    customersById,
    isEnabled,
    lastSyncedAt,
    permission,
    systemNotifications,
  ]);
}
