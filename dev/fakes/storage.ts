import type {TokenStore} from '@sotto/lib/services/storage';

export function createMemoryTokenStore(
  initialToken: string | null = null,
): TokenStore {
  let storedToken = initialToken;

  return {
    getToken: () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
