import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { TextInput } from 'react-native';

import type { Services } from '@/services/ServicesContext';

import { BrowserCarousel } from './BrowserCarousel';
import { browserBiometrics } from './biometrics';
import { browserCamera } from './camera';
import { browserContacts } from './contacts';
import { BrowserDateTimeInput } from './dateTimeInput';
import { browserDisplay } from './display';
import { browserDocuments } from './documents';
import { loadBrowserFiles } from './files';
import { browserHostedPages } from './hostedPages';
import { subscribeToBrowserLinks } from './links';
import { browserLocation } from './location';
import { browserMaps } from './maps';
import { browserMediaLibrary } from './mediaLibrary';
import { browserMediaSources } from './mediaSources';
import { createBrowserPermission } from './permissions';
import { browserReminders } from './reminders';
import { browserSecureStorage } from './secureStorage';

export async function loadBrowserServices(apiUrl: string): Promise<Services> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });

  return {
    apiUrl,
    biometrics: browserBiometrics,
    display: browserDisplay,
    documents: browserDocuments,
    camera: browserCamera,
    contacts: browserContacts,
    DateTimeInput: BrowserDateTimeInput,
    files: await loadBrowserFiles(),
    hostedPages: browserHostedPages,
    location: browserLocation,
    maps: browserMaps,
    mediaLibrary: browserMediaLibrary,
    mediaSources: browserMediaSources,
    microphone: createBrowserPermission('microphone'),
    openSystemSettings: () => alert('On a phone, this opens the system Settings.'),
    reminders: browserReminders,
    secureStorage: browserSecureStorage,
    shareText: (text) => alert(`On a phone, this opens the share sheet with:\n${text}`),
    Carousel: BrowserCarousel,
    SheetTextInput: TextInput,
    subscribeToLinks: subscribeToBrowserLinks,
  };
}
