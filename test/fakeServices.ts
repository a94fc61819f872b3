import { TextInput } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Services } from '@/services/ServicesContext';
import type { PermissionStatus } from '@/services/permissions';

import { FakeDateTimeInput } from './FakeDateTimeInput';
import { createFakeBiometrics, createFakeDisplay, createFakeLinks } from './fakeAccountServices';
import { FakeViewfinder, pickFakeFile } from './fakeCapture';
import { createFakeFiles, createFakeMediaSources } from './fakeFiles';
import { createFakeMaps } from './fakeMaps';
import { createFakeAddressBook, createFakeReminders } from './fakePeopleServices';
import { createFakeDocuments, createFakeHostedPages } from './fakeWalletServices';
import { API_URL } from './mockServer';

/** A permission that the user has not been asked for, and that becomes `answer` on request. */
export function createFakePermission(answer: PermissionStatus = 'granted') {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => (status = answer)),
  };
}

function createFakeSecureStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

export function createFakeServices() {
  return {
    apiUrl: API_URL,
    biometrics: createFakeBiometrics(),
    display: createFakeDisplay(),
    documents: createFakeDocuments(),
    camera: { ...createFakePermission(), Viewfinder: FakeViewfinder },
    contacts: { ...createFakePermission(), ...createFakeAddressBook() },
    DateTimeInput: FakeDateTimeInput,
    files: createFakeFiles(),
    hostedPages: createFakeHostedPages(),
    location: {
      ...createFakePermission(),
      areServicesEnabled: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 40.8497, lon: 14.2633, accuracyMeters: 10 })),
    },
    maps: createFakeMaps(),
    mediaLibrary: { ...createFakePermission(), pickFile: jest.fn(pickFakeFile) },
    mediaSources: createFakeMediaSources(),
    microphone: createFakePermission(),
    openSystemSettings: jest.fn(),
    reminders: { ...createFakePermission(), ...createFakeReminders() },
    secureStorage: createFakeSecureStorage(),
    shareText: jest.fn(),
    Carousel,
    SheetTextInput: TextInput,
    subscribeToLinks: createFakeLinks(),
  } satisfies Services;
}
