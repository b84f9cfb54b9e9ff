import 'react-native-gesture-handler/jestSetup';

import '@/i18n';

import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// TanStack Query notifies components from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// So does FlashList, from the animation frame after its first layout.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => void act(() => void callback(time)));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-router', () => jest.requireActual('./routerMock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('./routerMock'));
