import type { Session } from '@foiquanto/contracts/auth';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { QueryClient, type DefaultOptions } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { SignedInContext } from '../../services/signed-in.ts';
import { keepLastData } from './last-data.ts';
import { createRefresh } from './refresh.ts';
import { useSessionApi, useSessionStore } from './session.ts';

// Offline, a request fails at once and says so, where the library would have it wait unseen.
const DEFAULTS: DefaultOptions = {
  queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
  mutations: { networkMode: 'always', gcTime: 0 },
};

interface SignedInProviderProps {
  session: Session;
  children: ReactNode;
}

/** Holds one session's cache and socket. Key it by the token, so that none passes to the next. */
export function SignedInProvider({
  session: { token, user },
  children,
}: SignedInProviderProps): ReactNode {
  const { apiUrl, network, storage, createBilling } = useServices();
  const sessions = useSessionStore();

  const [client] = useState(() => new QueryClient({ defaultOptions: DEFAULTS }));
  const [refresh] = useState(() => createRefresh(client));
  const api = useSessionApi(refresh);
  const [socket] = useState(() => network.createSocket(apiUrl, token));
  const [billing] = useState(() => createBilling(api));
  const [lastData] = useState(() =>
    keepLastData({
      storage,
      owner: `${user.id} ${Constants.expoConfig?.version}`,
      isSignedIn: () => sessions.getState().session?.token === token,
    }),
  );

  const signedIn = useMemo(
    () => ({ user, api, socket, billing, refresh }),
    [user, api, socket, billing, refresh],
  );
  return (
    <PersistQueryClientProvider client={client} persistOptions={lastData}>
      <SignedInContext value={signedIn}>{children}</SignedInContext>
    </PersistQueryClientProvider>
  );
}
