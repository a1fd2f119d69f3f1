import type {OwnerRoutes} from '../routeTypes';
import {updateAccount} from './account';
import {getMessage} from './inbox';

export const blockRoutes: OwnerRoutes = {
  'POST /messages/{id}/block': request => {
    const {account, messages} = request.owner;
    const message = getMessage(messages, request.path.id);
    if (!message.isSenderBlocked) {
      message.isSenderBlocked = true;
      updateAccount(request, {
        blockedSenderCount: account.blockedSenderCount + 1,
      });
    }
  },

  'DELETE /blocks': request => {
    for (const message of request.owner.messages) {
      message.isSenderBlocked = false;
    }
    updateAccount(request, {blockedSenderCount: 0});
  },
};
