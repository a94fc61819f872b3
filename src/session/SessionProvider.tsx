import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { deleteLockRecord } from '@/lock/lockStorage';
import { useServices } from '@/services/ServicesContext';

import { SessionContext, type SessionState } from './SessionContext';
import { deleteSession, loadSession, saveSession, type Session } from './sessionStorage';

/** Provides the stored session. Its children remount when the session changes. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const [session, setSession] = useState<Session | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadSession(secureStorage)
      .then(setSession)
      .finally(() => setIsLoaded(true));
  }, [secureStorage]);

  const state = useMemo<SessionState>(
    () => ({
      session,
      async startSession(newSession) {
        // An interrupted sign-out can leave the previous account's PIN behind.
        await deleteLockRecord(secureStorage);
        await saveSession(secureStorage, newSession);
        setSession(newSession);
      },
      async endSession() {
        // In this order, an interruption never leaves a session without its PIN.
        await deleteSession(secureStorage);
        await deleteLockRecord(secureStorage);
        setSession(null);
      },
    }),
    [secureStorage, session],
  );

  if (!isLoaded) {
    return null;
  }
  return (
    <SessionContext key={session?.token} value={state}>
      {children}
    </SessionContext>
  );
}
