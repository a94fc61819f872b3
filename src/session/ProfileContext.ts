import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Profile } from '@/store/api/generated';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns the cached profile, which is loaded before any signed-in screen renders. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
