import {type ApiClient, createApiClient} from '@sotto/lib/api/client';
import {createSocketLiveUpdates} from '@sotto/lib/api/liveUpdates';
import type {LiveUpdates} from '@sotto/lib/services/network';

import {createMemoryTokenStore} from '../../dev/fakes/storage';
import {InMemoryServer} from '../../dev/server/InMemoryServer';
import {EMAIL_CODE} from '../../dev/server/routes/auth';
import type {DevelopmentServer} from '../support/DevelopmentServer';

interface Client {
  api: ApiClient;
  liveUpdates: LiveUpdates;
}

/** A server under test. */
export interface Target {
  createClient(token: string | null): Client;
  readMailedCode(email: string): Promise<string>;
}

export function createFlaskTarget(server: DevelopmentServer): Target {
  return {
    createClient(token) {
      const options = {
        baseUrl: server.url,
        tokenStore: createMemoryTokenStore(token),
      };
      return {
        api: createApiClient(options),
        liveUpdates: createSocketLiveUpdates(options),
      };
    },
    readMailedCode: email => server.readMailedCode(email),
  };
}

export function createInMemoryTarget(): Target {
  const server = new InMemoryServer();
  return {
    createClient(token) {
      const backend = server.createBackend(token);
      return {api: createApiClient(backend), liveUpdates: backend.liveUpdates};
    },
    readMailedCode: async () => EMAIL_CODE,
  };
}
