import AsyncStorage from '@react-native-async-storage/async-storage';

import { mockServer } from './mockServer';
import { resetWebSockets } from './mocks/webSocket';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-crypto', () => jest.requireActual('./mocks/expoCrypto'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
}));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  mockServer.reset();
  resetWebSockets();
  await AsyncStorage.clear();
});
