// Keeps the cache on the device, so that lists open at once and can be read offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { version } from '@/package.json';
import { CACHE_AGE_MS, queryClient } from './query-client';

const KEPT_QUERIES = 150;
const KEPT_PAGES = 4;
/** Answers that hold secrets, or that mislead once old. */
const NEVER_KEPT = ['POST /auth/invitation', 'GET /integrations', 'GET /numbers/available', 'GET /calls/live'];
/** Without these the app can't start, so they outlast everything else. */
const KEPT_FIRST = ['GET /session', 'GET /server', 'GET /members', 'GET /numbers'];

type StoredQuery = PersistedClient['clientState']['queries'][number];

const worth = ({ queryKey, state }: StoredQuery) =>
  KEPT_FIRST.includes(String(queryKey[0])) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

function shortened(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (query.queryKey.at(-1) === 'pages') {
    const { pages, pageParams } = data as InfiniteData<unknown>;
    data = { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
  }
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'cache',
  retry: removeOldestQuery,
  serialize(client) {
    const kept = [...client.clientState.queries].sort((a, b) => worth(b) - worth(a)).slice(0, KEPT_QUERIES);
    return JSON.stringify({ ...client, clientState: { mutations: [], queries: kept.map(shortened) } });
  },
});

// Another version may hold other shapes, so its cache is dropped.
const store = { queryClient, persister, buster: version };

/** A damaged cache is thrown away and filled again from the server. */
export const restoreCache = (): Promise<void> =>
  persistQueryClientRestore({ ...store, maxAge: CACHE_AGE_MS }).catch(console.warn);

export function keepStoringCache(): void {
  persistQueryClientSubscribe({
    ...store,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // By default a reload that failed offline would wipe the very list that is needed offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && !NEVER_KEPT.includes(String(queryKey[0])),
    },
  });
}

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
