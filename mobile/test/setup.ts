import 'react-native-gesture-handler/jestSetup';

import '@/i18n';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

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
