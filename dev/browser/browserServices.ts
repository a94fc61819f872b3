import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { TextInput } from 'react-native';

import type { Services } from '@/services/ServicesContext';
import { deviceLocation } from '@/services/location';

import { browserSecureStorage } from './secureStorage';

export async function loadBrowserServices(apiUrl: string): Promise<Services> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });

  return {
    apiUrl,
    location: deviceLocation,
    openSystemSettings: () => alert('On a phone, this opens the system Settings.'),
    secureStorage: browserSecureStorage,
    SheetTextInput: TextInput,
  };
}
