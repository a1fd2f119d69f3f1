import type {ApiClient} from '@sotto/lib/api/client';
import type {PushGateway} from '@sotto/lib/services/notifications';

export function createBackendPushGateway(api: ApiClient): PushGateway {
  return {
    register: token => api.post('/push/register', {body: {token}}),
    notifyNewMessage: ownerId => api.post('/push/notify', {body: {ownerId}}),
  };
}
