import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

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
        await saveSession(secureStorage, newSession);
        setSession(newSession);
      },
      async endSession() {
        await deleteSession(secureStorage);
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
