import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const nativeModule = jest.mocked(LocalAuthentication);
const { AuthenticationType, SecurityLevel } = LocalAuthentication;

test('has no type without an enrolment', async () => {
  nativeModule.isEnrolledAsync.mockResolvedValue(false);

  expect(await deviceBiometrics.getType()).toBeNull();
});

if (Platform.OS === 'ios') {
  test.each([
    [AuthenticationType.FACIAL_RECOGNITION, 'faceId'],
    [AuthenticationType.FINGERPRINT, 'touchId'],
  ])('maps sensor type %i to %s', async (sensorType, expected) => {
    nativeModule.isEnrolledAsync.mockResolvedValue(true);
    nativeModule.supportedAuthenticationTypesAsync.mockResolvedValue([sensorType]);

    expect(await deviceBiometrics.getType()).toBe(expected);
  });
} else {
  test.each([
    [SecurityLevel.BIOMETRIC_STRONG, 'generic'],
    [SecurityLevel.BIOMETRIC_WEAK, null],
  ])('maps security level %i to %s', async (level, expected) => {
    nativeModule.isEnrolledAsync.mockResolvedValue(true);
    nativeModule.getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await deviceBiometrics.getType()).toBe(expected);
  });
}

test('does not accept the passcode of the phone', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });
  await deviceBiometrics.authenticateUser('Unlock Pinpost');

  expect(nativeModule.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
});

test('resolves to false when the prompt is cancelled', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceBiometrics.authenticateUser('Unlock Pinpost')).toBe(false);
});
