import { createLockRecord, saveLockRecord } from '@/lock/lockStorage';

import { createFakeServices } from './fakeServices';
import { pressButton } from './renderApp';

export const PIN = '0482';

export async function createServicesWithPin({ isBiometricsEnabled = false } = {}) {
  const services = createFakeServices();
  await saveLockRecord(services.secureStorage, await createLockRecord(PIN, isBiometricsEnabled));
  return services;
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}
