import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

/** Android reports its sensors but not which of them is enrolled, so its type is `generic`. */
export type BiometricsType = 'faceId' | 'touchId' | 'generic';

export interface BiometricsService {
  /** Resolves to null if the device has no sensor, or the user has not enrolled or allowed it. */
  getType(): Promise<BiometricsType | null>;
  /** Shows the system prompt, and resolves to whether it recognized the user. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export const deviceBiometrics: BiometricsService = {
  async getType() {
    if (!(await LocalAuthentication.isEnrolledAsync())) {
      return null;
    }
    if (Platform.OS === 'android') {
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG ? 'generic' : null;
    }
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFaceId = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
    return hasFaceId ? 'faceId' : 'touchId';
  },

  async authenticateUser(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      // The fallback is the app's PIN, not the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
      requireConfirmation: false,
    });
    return success;
  },
};
