import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../../services/services.ts';
import { LAST_DATA_KEY } from './session-store.ts';

// Android cannot read a stored value back once it passes 2 MB.
const QUERIES_KEPT = 40;

const AWAITING_REFETCH = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPageOf(data: unknown): unknown {
  return isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** The default would drop a query whose refetch failed, which offline is every one. */
function isWorthKeeping({ state, gcTime }: Query): boolean {
  return state.data !== undefined && gcTime > 0;
}

function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, QUERIES_KEPT)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, ...AWAITING_REFETCH, data: firstPageOf(state.data) },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

interface LastDataOptions {
  storage: KeyValueStore;
  /** Data saved under another owner is thrown away unread. */
  owner: string;
  isSignedIn: () => boolean;
}

/** Keeps the latest results on the phone, so that the app opens with them offline. */
export function keepLastData({
  storage,
  owner,
  isSignedIn,
}: LastDataOptions): Omit<PersistQueryClientOptions, 'queryClient'> {
  // Saves are throttled, so the last one can come after a sign-out has cleared the phone.
  async function setItem(key: string, value: string): Promise<void> {
    if (isSignedIn()) await storage.setItem(key, value);
  }

  return {
    persister: createAsyncStoragePersister({
      storage: { ...storage, setItem },
      key: LAST_DATA_KEY,
      serialize,
    }),
    buster: owner,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  };
}
