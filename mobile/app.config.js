const path = require('node:path');

const { withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const BRAND_COLOR = '#016630';
const APPLICATION_ID = 'br.com.quadrario';

/** Absolute, so that the project root in dev/ can extend this configuration. */
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** Android's AsyncStorage holds 6 MB by default, which a large facility's cache can exceed. */
function withLargerAsyncStorage(config) {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter((item) => item.key !== property.key);
    return { ...modConfig, modResults: [...otherItems, property] };
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Quadrário',
  slug: 'quadrario',
  scheme: 'quadrario',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR', CFBundleLocalizations: ['pt-BR'] },
  },
  android: {
    package: APPLICATION_ID,
    // The encryption key never leaves the device, so a restored copy would be unreadable.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android 12 and later may delay a local reminder by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by the project template or by a library, and unused here.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'O Quadrário usa o contato que você escolher para preencher o nome e o telefone do cliente.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: getAssetPath('notification-icon.png'),
        color: BRAND_COLOR,
        defaultChannel: 'bookings',
      },
    ],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    withLargerAsyncStorage,
  ],
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};
