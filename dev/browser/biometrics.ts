import type { BiometricsService } from '@/services/biometrics';

/** `accept`, `reject` or `unavailable`. Without it, a dialog asks for the result. */
const SETTING_KEY = 'dev.biometrics';

export const browserBiometrics: BiometricsService = {
  getType: async () => (localStorage.getItem(SETTING_KEY) === 'unavailable' ? null : 'faceId'),

  async authenticateUser(promptMessage) {
    const setting = localStorage.getItem(SETTING_KEY);
    return setting
      ? setting === 'accept'
      : confirm(`${promptMessage}\n\nOn a phone, this is Face ID. Choose OK to be recognized.`);
  },
};
