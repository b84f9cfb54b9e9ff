import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceSignal } from '../types';

// NetInfo would poll a third party's server. The app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: DeviceSignal = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

export const foreground: DeviceSignal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
