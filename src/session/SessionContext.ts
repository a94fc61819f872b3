import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { Session } from './sessionStorage';

export interface SessionState {
  session: Session | null;
  startSession: (session: Session) => Promise<void>;
  /** Only forgets the token and the PIN. To sign out, dispatch `signOut`. */
  endSession: () => Promise<void>;
}

export const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionContext');
}
