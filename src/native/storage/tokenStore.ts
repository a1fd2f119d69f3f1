import type {TokenStore} from '@sotto/lib/services/storage';

import {deleteSecret, readSecret, writeSecret} from './keychain';

export async function loadTokenStore(): Promise<TokenStore> {
  let currentToken = await readSecret('sessionToken');

  return {
    getToken: () => currentToken,
    async setToken(token) {
      await writeSecret('sessionToken', token);
      currentToken = token;
    },
    async clearToken() {
      currentToken = null;
      await deleteSecret('sessionToken');
    },
  };
}
