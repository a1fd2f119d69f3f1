import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type {Services} from '@sotto/lib/services/services';

/** Increase this when the shape of a persisted response changes. Older caches are refetched. */
const CACHE_VERSION = '1';
const MAX_PERSISTED_PAGE_COUNT = 10;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** A query whose last refetch failed still has data that is worth reading offline. */
function clearError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(clearError);
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

/** Persists the queries that have `meta.isPersisted`, for the session of `token` only. */
export function createPersistOptions(
  {accountStore, tokenStore}: Pick<Services, 'accountStore' | 'tokenStore'>,
  token: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    serialize: serializeClient,
    storage: {
      getItem: key => accountStore.getItem(key),
      removeItem: key => accountStore.removeItem(key),
      setItem: (key, value) => {
        // Saves are throttled, so one can run after the session has ended.
        if (token !== null && token === tokenStore.getToken()) {
          accountStore.setItem(key, value);
        }
      },
    },
  });

  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      serializeData: limitPages,
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
