import type {KeyValueStore, TokenStore} from '@sotto/lib/services/storage';
import {createMemoryStore} from '@sotto/lib/storage/memoryStore';

const TOKEN_KEY = 'token';

/** Stores with different `namespace` values share one `storage` without affecting each other. */
export function createBrowserStore(
  storage: Storage,
  namespace: string,
): KeyValueStore {
  const keyPrefix = `sotto.${namespace}.`;

  return {
    getItem: key => storage.getItem(keyPrefix + key),
    setItem: (key, value) => storage.setItem(keyPrefix + key, value),
    removeItem: key => storage.removeItem(keyPrefix + key),
    clear() {
      Object.keys(storage)
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => storage.removeItem(key));
    },
  };
}

/** Falls back to memory in a browser that blocks site data, where the storage throws or is null. */
export function openBrowserStore(
  storageName: 'localStorage' | 'sessionStorage',
  namespace: string,
): KeyValueStore {
  try {
    const storage = window[storageName];
    return storage
      ? createBrowserStore(storage, namespace)
      : createMemoryStore();
  } catch {
    return createMemoryStore();
  }
}

export function createTokenStore(store: KeyValueStore): TokenStore {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: async token => store.setItem(TOKEN_KEY, token),
    clearToken: async () => store.removeItem(TOKEN_KEY),
  };
}
