import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { openSettings } from 'expo-linking';

import type { Services } from './ServicesContext';
import { deviceDocuments } from './documents';
import { deviceFiles } from './files';
import { deviceHostedPages } from './hostedPages';
import { deviceLocation } from './location';
import { deviceMaps } from './maps';
import { deviceMediaSources } from './mediaSources';
import { deviceSecureStorage } from './secureStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    documents: deviceDocuments,
    files: deviceFiles,
    hostedPages: deviceHostedPages,
    location: deviceLocation,
    maps: deviceMaps,
    mediaSources: deviceMediaSources,
    openSystemSettings: () => void openSettings(),
    secureStorage: deviceSecureStorage,
    SheetTextInput: BottomSheetTextInput,
  };
}
