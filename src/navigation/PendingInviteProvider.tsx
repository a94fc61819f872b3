import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { type PendingInvite, PendingInviteContext } from './PendingInviteContext';
import { parseInviteUrl } from './inviteLinks';

const STORAGE_KEY = 'pendingInviteDropId';

/**
 * Holds an invite link outside the store and the navigator, which remount at sign-in. The link is
 * also stored, because the system can end the app while the user fetches a code.
 */
export function PendingInviteProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribeToLinks } = useServices();
  const [dropId, setDropId] = useState<string | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((storedId) =>
      setDropId((linkedId) => linkedId ?? storedId),
    );
    return subscribeToLinks((url) => {
      const linkedId = parseInviteUrl(url);
      if (linkedId) {
        setDropId(linkedId);
        void AsyncStorage.setItem(STORAGE_KEY, linkedId);
      }
    });
  }, [subscribeToLinks]);

  const pendingInvite = useMemo<PendingInvite>(
    () => ({
      dropId,
      clearInvite() {
        setDropId(null);
        void AsyncStorage.removeItem(STORAGE_KEY);
      },
    }),
    [dropId],
  );

  return <PendingInviteContext value={pendingInvite}>{children}</PendingInviteContext>;
}
