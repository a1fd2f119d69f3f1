import type {KeyValueStore} from '@sotto/lib/services/storage';

export function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();

  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    clear: () => items.clear(),
  };
}
