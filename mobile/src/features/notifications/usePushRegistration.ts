import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/services';
import { useSession, useSessionManager } from '@/session';
import { useConnectionStatus, usePreference } from '@/sync';

import { useNotificationPermission } from './useNotificationPermission';

/** Stored, so that a start without a network does not duplicate pushes with local reminders. */
const REGISTERED_PREFERENCE = 'isDeviceTokenRegistered';

/** True when the server has a push relay and this device's token. */
export function useIsPushActive(): boolean {
  const { me } = useSession();
  const [isRegistered] = usePreference(REGISTERED_PREFERENCE, false);
  return isRegistered && me?.pushAvailable === true;
}

/** Sends the device token to the server at start, on reconnection and when permission changes. */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const { registerDeviceToken } = useSessionManager();
  const isPushAvailable = useSession().me?.pushAvailable;
  const { permission } = useNotificationPermission();
  const { isOnline } = useConnectionStatus();
  const [, setIsRegistered] = usePreference(REGISTERED_PREFERENCE, false);

  useEffect(() => {
    if (!isPushAvailable || !isOnline || !permission) return;
    let isCurrent = true;

    async function registerDevice(): Promise<void> {
      const token = await pushGateway.register();
      if (token && isCurrent) {
        await registerDeviceToken(token, Platform.OS === 'ios' ? 'ios' : 'android');
      }
      if (isCurrent) setIsRegistered(token !== null);
    }

    // After a failure, the previous registration or the local reminders stay in use.
    registerDevice().catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [isPushAvailable, isOnline, permission, pushGateway, registerDeviceToken, setIsRegistered]);
}
