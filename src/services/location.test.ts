import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 40.8, longitude: 14.2, accuracy: 12 },
  })),
}));

test('reads the permission without prompting', async () => {
  expect(await deviceLocation.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns a reading with its accuracy', async () => {
  expect(await deviceLocation.getPosition('precise')).toEqual({
    lat: 40.8,
    lon: 14.2,
    accuracyMeters: 12,
  });
});

test.each([
  ['precise', Location.Accuracy.High],
  ['approximate', Location.Accuracy.Balanced],
])('requests the accuracy of a %s reading', async (precision, accuracy) => {
  await deviceLocation.getPosition(precision);

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy });
});
