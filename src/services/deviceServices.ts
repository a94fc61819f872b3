import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Services } from './ServicesContext';
import { deviceBiometrics } from './biometrics';
import { deviceCamera } from './camera';
import { deviceContacts } from './contacts';
import { DeviceDateTimeInput } from './dateTimeInput';
import { deviceDisplay } from './display';
import { deviceDocuments } from './documents';
import { deviceFiles } from './files';
import { deviceHostedPages } from './hostedPages';
import { subscribeToDeviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceMaps } from './maps';
import { deviceMediaLibrary } from './mediaLibrary';
import { deviceMediaSources } from './mediaSources';
import { deviceMicrophone } from './microphone';
import { deviceReminders } from './reminders';
import { deviceSecureStorage } from './secureStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    biometrics: deviceBiometrics,
    display: deviceDisplay,
    documents: deviceDocuments,
    camera: deviceCamera,
    contacts: deviceContacts,
    DateTimeInput: DeviceDateTimeInput,
    files: deviceFiles,
    hostedPages: deviceHostedPages,
    location: deviceLocation,
    maps: deviceMaps,
    mediaLibrary: deviceMediaLibrary,
    mediaSources: deviceMediaSources,
    microphone: deviceMicrophone,
    openSystemSettings: () => void openSettings(),
    reminders: deviceReminders,
    secureStorage: deviceSecureStorage,
    shareText: (message) => void Share.share({ message }),
    Carousel,
    SheetTextInput: BottomSheetTextInput,
    subscribeToLinks: subscribeToDeviceLinks,
  };
}
