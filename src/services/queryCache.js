// What was last read from the server, in memory and saved for use offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { serializeWithinBound } from '../utils/cacheBound';
import { session, sessionKey } from './session';
import { appVersion } from './settings';

/** Options for a query that is not worth keeping, such as a search. */
export const FLEETING = { gcTime: 60_000, meta: { isFleeting: true } };

export function createQueryClient() {
  // Polling notices when the connection returns, so the library's own watchers and retries are off.
  const queries = {
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: Infinity,
  };
  return new QueryClient({ defaultOptions: { queries } });
}

export function createPersistOptions(accountId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Saves are throttled, and a late one must not bring the cache back after sign-out.
    setItem: (key, text) =>
      session.get().account?.id === accountId && AsyncStorage.setItem(key, text),
  };
  const key = sessionKey(accountId, 'cache');

  return {
    persister: createAsyncStoragePersister({ storage, key, serialize: serializeWithinBound }),
    maxAge: Infinity,
    buster: appVersion,
    dehydrateOptions: {
      // By default a query whose refetch failed is dropped, which is just when it is needed.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isFleeting,
    },
  };
}
