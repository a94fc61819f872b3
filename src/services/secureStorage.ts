import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const SECURE_KEYS = ['session', 'lock'] as const;
const INSTALLATION_MARKER_KEY = 'isInstalled';

type SecureKey = (typeof SECURE_KEYS)[number];

/** Its items last until the app is uninstalled. */
export interface SecureStorage {
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  deleteItem(key: SecureKey): Promise<void>;
}

// Readable when iOS wakes the app for a background upload; never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall; the marker in AsyncStorage does not. */
async function deleteItemsOfPreviousInstallation(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
    return;
  }
  await Promise.all(SECURE_KEYS.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const deviceSecureStorage: SecureStorage = {
  async getItem(key) {
    await deleteItemsOfPreviousInstallation();
    return SecureStore.getItemAsync(key, OPTIONS);
  },
  async setItem(key, value) {
    await deleteItemsOfPreviousInstallation();
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
