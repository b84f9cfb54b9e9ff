import type { PushGateway, SystemNotifications } from '@/services';

import { receivedPushes } from './devControls';

const DEVICE_TOKEN = 'dev-device-token';

export function createFakePushGateway(systemNotifications: SystemNotifications): PushGateway {
  return {
    register: async () =>
      (await systemNotifications.getPermission()) === 'granted' ? DEVICE_TOKEN : null,
    unregister: async () => undefined,
    onReceive: receivedPushes.subscribe,
  };
}
