import {createApiClient} from '@sotto/lib/api/client';

import {tokenStore} from '../device';

/** The panel's own client, which the `network` switch does not affect. */
export const api = createApiClient({
  baseUrl: window.location.origin,
  tokenStore,
});
