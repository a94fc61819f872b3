import { TextInput } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Services } from '@/services/ServicesContext';
import type { AddressBook } from '@/services/contacts';
import type { PermissionStatus } from '@/services/permissions';
import type { Reminder } from '@/services/reminders';

import { FakeDateTimeInput } from './FakeDateTimeInput';
import { FakeViewfinder, pickFakeFile } from './fakeCapture';
import { createFakeFiles, createFakeMediaSources } from './fakeFiles';
import { createFakeMaps } from './fakeMaps';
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

function createFakeBiometrics() {
  return {
    getType: jest.fn(async () => 'faceId'),
    authenticateUser: jest.fn(async () => true),
  };
}

function createFakeDisplay() {
  return { setAppearance: jest.fn(), setSnapshotBlocked: jest.fn(async () => {}) };
}

/** A `subscribeToLinks` whose `openLink` delivers a URL to the subscriber. */
function createFakeLinks() {
  const subscribeToLinks = jest.fn(() => () => {});
  const openLink = (url: string) => subscribeToLinks.mock.lastCall[0](url);
  return Object.assign(subscribeToLinks, { openLink });
}

function createFakeAddressBook() {
  return {
    readAddressBook: jest.fn(async (): Promise<AddressBook> => ({ people: [], isLimited: false })),
    extendAccess: jest.fn(async () => {}),
  };
}

function createFakeReminders() {
  return {
    replaceReminders: jest.fn(async (_reminders: Reminder[]) => {}),
    clearReminders: jest.fn(async () => {}),
    subscribeToTaps: jest.fn((_onTap: () => void) => () => {}),
  };
}

function createFakeHostedPages() {
  return {
    getReturnUrl: () => 'pinpost://hosted-page-return',
    openPage: jest.fn(async () => {}),
  };
}

function createFakeDocuments() {
  return {
    sharePdf: jest.fn(async () => {}),
    deleteDownloads: jest.fn(),
    openFile: jest.fn(async () => new Blob(['photo'], { type: 'image/jpeg' })),
    deleteFile: jest.fn(),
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
