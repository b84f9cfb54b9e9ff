import { registerApp } from '@/root/registerApp';

import Constants from 'expo-constants';

import { requireHttpsUrl } from '@/api/apiUrl';
import { deviceServices } from '@/services/device';
import { createSentryReporter } from '@/services/device/sentry';

const settings: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

registerApp({
  ...deviceServices,
  crashReporter: createSentryReporter(settings.sentryDsn),
  apiUrl: requireHttpsUrl(settings.apiUrl),
});
