import type {OwnerRoutes} from '../routeTypes';
import {updateAccount} from './account';
import {getMessage} from './inbox';

export const blockRoutes: OwnerRoutes = {
  'GET /blocks': ({owner}) => ({
    items: owner.blockedMessageIds.map(messageId => ({messageId})),
  }),

  'POST /messages/{id}/block': request => {
    const {account, messages, blockedMessageIds} = request.owner;
    const {id} = getMessage(messages, request.path.id);
    if (!blockedMessageIds.includes(id)) {
      blockedMessageIds.push(id);
      updateAccount(request, {
        blockedSenderCount: account.blockedSenderCount + 1,
      });
    }
  },

  'DELETE /blocks': request => {
    request.owner.blockedMessageIds = [];
    updateAccount(request, {blockedSenderCount: 0});
  },
};
