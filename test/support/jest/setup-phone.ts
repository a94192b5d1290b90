import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetDeviceState } from '../device/device-state';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Expo Router's test library installs `react-native-reanimated/mock`, so that is what is extended.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
  useFrameCallback: () => ({ setActive: jest.fn() }),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// FlashList 2.0's own `jestSetup` mocks this module too, but makes `FlashList` undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

jest.mock('@react-native-community/netinfo', () => jest.requireActual('../device/net-info-mock'));
jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('../device/app-state-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('../device/audio-mock'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York', uses24hourClock: false }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }]),
}));

// React captures a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
// The preset's version is a mock function, which records each of React's many calls.
performance.now = () => Date.now();

beforeEach(async () => {
  resetDeviceState();
  await AsyncStorage.clear();
});
