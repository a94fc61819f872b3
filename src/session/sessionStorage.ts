import type { SecureStorage } from '@/services/secureStorage';

const SESSION_KEY = 'session';

export interface Session {
  token: string;
  userId: string;
}

export async function loadSession(storage: SecureStorage): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveSession(storage: SecureStorage, session: Session): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(SESSION_KEY);
}
