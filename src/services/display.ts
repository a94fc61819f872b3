import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '@/store/slices/preferences';

export interface DisplayService {
  /** Sets the colour scheme of the system's views in the app, such as pickers and prompts. */
  setAppearance(appearance: Appearance): void;
}

export const deviceDisplay: DisplayService = {
  setAppearance(appearance) {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  },
};
