import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8080;

function getDefaultApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** The address that a browser test set, else EXPO_PUBLIC_API_URL, else the machine running Expo. */
export function getDevApiUrl(): string {
  const testUrl = Platform.OS === 'web' ? localStorage.getItem('quadrario.dev.apiUrl') : null;
  return testUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl();
}
