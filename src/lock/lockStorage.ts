import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SecureStorage } from '@/services/secureStorage';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

export interface LockSettings {
  pinLength: number;
  isBiometricsEnabled: boolean;
}

export interface LockRecord extends LockSettings {
  salt: string;
  pinHash: string;
  /** Consecutive wrong PINs. */
  failureCount: number;
}

/** No key derivation can protect a million PINs: secure storage and `failureCount` do. */
export function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

export async function createLockRecord(
  pin: string,
  isBiometricsEnabled = false,
): Promise<LockRecord> {
  const salt = randomUUID();
  const pinHash = await hashPin(pin, salt);
  return { salt, pinHash, pinLength: pin.length, isBiometricsEnabled, failureCount: 0 };
}

export async function loadLockRecord(storage: SecureStorage): Promise<LockRecord | null> {
  const json = await storage.getItem('lock');
  return json === null ? null : JSON.parse(json);
}

export function saveLockRecord(storage: SecureStorage, record: LockRecord): Promise<void> {
  return storage.setItem('lock', JSON.stringify(record));
}

export function deleteLockRecord(storage: SecureStorage): Promise<void> {
  return storage.deleteItem('lock');
}
