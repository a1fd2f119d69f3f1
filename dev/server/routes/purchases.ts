import {refuseRequest} from '../errors';
import type {OwnerRoutes} from '../routeTypes';
import {serializeAccount} from '../serializers';
import {updateAccount} from './account';

export const purchaseRoutes: OwnerRoutes = {
  // The token's prefix selects the result, as in the development server's Play gateway.
  'POST /purchases': request => {
    const {purchaseToken} = request.body;
    if (purchaseToken.startsWith('pending-')) {
      return {state: 'pending', account: serializeAccount(request.owner)};
    }
    if (!purchaseToken.startsWith('completed-')) {
      refuseRequest('purchase_refused');
    }
    return {
      state: 'completed',
      account: updateAccount(request, {adsRemoved: true}),
    };
  },
};
