import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceSecureStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

test('returns an item of this installation', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  expect(await deviceSecureStorage.getItem('session')).toBe('token');
});

test('deletes the items that outlived an uninstall', async () => {
  await deviceSecureStorage.setItem('session', 'token');
  await deviceSecureStorage.setItem('lock', 'hash');
  await AsyncStorage.clear();

  expect(await deviceSecureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
