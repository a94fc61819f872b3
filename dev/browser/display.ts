import type { DisplayService } from '@/services/display';

export const browserDisplay: DisplayService = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  setSnapshotBlocked: async () => {},
};
