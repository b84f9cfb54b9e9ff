// Must load first: it installs the globals that Expo Router reads.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services';

import { AppProviders } from './AppProviders';
import { createRuntime } from './runtime';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  void runtime.session.restoreSession();

  registerRootComponent(() => (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={require.context('../../app')} />
    </AppProviders>
  ));
}
