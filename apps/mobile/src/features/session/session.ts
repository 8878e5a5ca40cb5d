import { createContext, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createApi, type Api } from '../../services/api.ts';
import { useProvided } from '../../services/provided.ts';
import { useServices } from '../../services/services.ts';
import type { SessionState } from './session-store.ts';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSessionStore(): StoreApi<SessionState> {
  return useProvided(SessionContext, 'SessionContext');
}

export function useSession(): SessionState {
  return useStore(useSessionStore());
}

/** The API as whoever is signed in, or as nobody. */
export function useSessionApi(onWrite?: () => unknown): Api {
  const { apiUrl, network } = useServices();
  const { session, end } = useSession();
  const token = session?.token;
  return useMemo(
    () =>
      createApi({
        url: apiUrl,
        fetch: network.fetch,
        token,
        onUnauthorized: (refused) => void end(refused),
        onWrite,
      }),
    [apiUrl, network, token, end, onWrite],
  );
}

/** The phone forgets the session at once, whether or not the server can be told. */
export function useSignOut(): () => Promise<void> {
  const api = useSessionApi();
  const { session, end } = useSession();
  return async () => {
    if (session) await Promise.allSettled([api.post('/auth/signout'), end(session.token)]);
  };
}
