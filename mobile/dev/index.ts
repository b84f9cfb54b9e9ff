import { registerApp } from '@/root/registerApp';

import { Platform } from 'react-native';

import { deviceServices } from '@/services/device';

import { getDevApiUrl } from './apiUrl';
import { browserServices } from './browserServices';
import { DemoSignInPanel } from './DemoSignInPanel';
import { createFakePushGateway } from './pushGateway';

const platformServices = { ...deviceServices, ...(Platform.OS === 'web' ? browserServices : {}) };

registerApp({
  ...platformServices,
  apiUrl: getDevApiUrl(),
  pushGateway: createFakePushGateway(platformServices.systemNotifications),
  crashReporter: { reportError: (error) => console.error(error) },
  SignInAccessory: DemoSignInPanel,
});
