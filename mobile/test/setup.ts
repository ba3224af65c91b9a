import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setIsConnected } from '@/test/fake-net-info';
import '@/test/fake-web-socket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@/test/fake-net-info'));
// FlashList renders no rows until it can measure its viewport and its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
jest.mock('expo-camera', () => jest.requireActual('@/test/fake-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/fake-image-manipulator'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US', currencyCode: 'USD' }]),
}));

setUpTests();

// With a cold transform cache, a lazily required module can delay a render by several seconds.
configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

beforeEach(async () => {
  setIsConnected(true);
  await AsyncStorage.clear();
});
