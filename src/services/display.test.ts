import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { deviceDisplay } from './display';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('sets appearance %s as colour scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceDisplay.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])('applies isBlocked=%s on Android only', async (isBlocked, nativeFunction) => {
  await deviceDisplay.setSnapshotBlocked(isBlocked);

  expect(nativeFunction).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
