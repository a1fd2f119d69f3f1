import type {KeyValueStore, TokenStore} from '@sotto/lib/services/storage';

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

export function createTokenStore(store: KeyValueStore): TokenStore {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: async token => store.setItem(TOKEN_KEY, token),
    clearToken: async () => store.removeItem(TOKEN_KEY),
  };
}
