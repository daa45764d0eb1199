import { createContext } from 'react';
import type { Session } from '../services/session/openSession';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | undefined>(undefined);

/** Available on every screen after sign-in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
