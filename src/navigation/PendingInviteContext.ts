import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface PendingInvite {
  /** Set from when an invite link arrives until the user leaves the Invite screen. */
  dropId: string | null;
  clearInvite: () => void;
}

export const PendingInviteContext = createContext<PendingInvite | null>(null);

export function usePendingInvite(): PendingInvite {
  return useRequiredContext(PendingInviteContext, 'PendingInviteContext');
}

/** Call it above the navigator, which discards an action that a screen sends while both mount. */
export function useOpenPendingInvite(isProfileComplete: boolean): void {
  const navigation = useNavigation();
  const { dropId } = usePendingInvite();

  useEffect(() => {
    if (dropId && isProfileComplete) {
      navigation.navigate('Invite', { dropId }, { pop: true });
    }
  }, [navigation, dropId, isProfileComplete]);
}
