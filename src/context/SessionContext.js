import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { startAuth } from '../services/authService';
import { watchDevice } from '../services/connection';
import { session } from '../services/session';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const state = useSyncExternalStore(session.subscribe, session.get);
  useEffect(() => watchDevice(), []);
  useEffect(() => startAuth(), []);

  return <SessionContext value={state}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
