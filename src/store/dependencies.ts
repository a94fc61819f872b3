import type { Services } from '@/services/ServicesContext';
import type { Session } from '@/session/sessionStorage';

/** The `extra` argument of thunks, listeners and queries. It is fixed for a store's lifetime. */
export interface StoreDependencies {
  services: Services;
  session: Session | null;
}
