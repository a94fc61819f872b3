import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance as NativeAppearance, Platform } from 'react-native';

import type { Appearance } from '@/store/slices/preferences';

export interface DisplayService {
  /** Sets the colour scheme of the system's views in the app, such as pickers and prompts. */
  setAppearance(appearance: Appearance): void;
  /** Blanks Android's app-switcher snapshot, which is taken before the app can cover itself. */
  setSnapshotBlocked(isBlocked: boolean): Promise<void>;
}

export const deviceDisplay: DisplayService = {
  setAppearance(appearance) {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  },

  async setSnapshotBlocked(isBlocked) {
    if (Platform.OS === 'android') {
      await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    }
  },
};
