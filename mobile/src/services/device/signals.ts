import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceSignal } from '../types';

// NetInfo would poll a third party's server. The app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const foreground: DeviceSignal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export const network: DeviceSignal = {
  subscribe(listener) {
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no network change to a suspended app, which would stay offline on its return.
    const unsubscribeForeground = foreground.subscribe((isForeground) => {
      if (isForeground) void NetInfo.refresh();
    });
    return () => {
      unsubscribeNetInfo();
      unsubscribeForeground();
    };
  },
};
