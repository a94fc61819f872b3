import { fireEvent, screen } from '@testing-library/react-native';

import { createLockRecord, saveLockRecord } from '@/lock/lockStorage';

import { createFakeServices } from './fakeServices';

export const PIN = '0482';

export async function createServicesWithPin({ isBiometricsEnabled = false } = {}) {
  const services = createFakeServices();
  await saveLockRecord(services.secureStorage, await createLockRecord(PIN, isBiometricsEnabled));
  return services;
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await fireEvent.press(await screen.findByLabelText(digit));
  }
}
