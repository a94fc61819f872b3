import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { openSettings } from 'expo-linking';

import type { Services } from './ServicesContext';
import { deviceLocation } from './location';
import { deviceSecureStorage } from './secureStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    location: deviceLocation,
    openSystemSettings: () => void openSettings(),
    secureStorage: deviceSecureStorage,
    SheetTextInput: BottomSheetTextInput,
  };
}
