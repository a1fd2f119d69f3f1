import {refuseRequest} from '../errors';
import type {OwnerRoutes} from '../routeTypes';
import {listVisibleMessages} from './inbox';

const MAX_PENDING_COUNT = 20;

export const pushRoutes: OwnerRoutes = {
  'POST /push/register': ({owner, session, body: {token}}) => {
    const {pushDevice} = owner;
    if (pushDevice?.token !== token || pushDevice.session !== session) {
      owner.pushDevice = {token, session, messageIds: []};
    }
  },

  'POST /push/notify': ({owner, sockets, body}) => {
    if (body.ownerId !== owner.account.id) {
      refuseRequest('forbidden');
    }
    const {session} =
      owner.pushDevice ?? refuseRequest('device_not_registered');
    sockets.emitToSession(session, 'notification', {messageId: null});
  },

  'GET /push/pending': ({owner, session}) => {
    const {account, pushDevice} = owner;
    if (!account.notifyOn || pushDevice?.session !== session) {
      return {items: []};
    }
    const items = listVisibleMessages(owner)
      .filter(({id, read}) => !read && pushDevice.messageIds.includes(id))
      .slice(0, MAX_PENDING_COUNT)
      .map(({id, createdAt}) => ({messageId: id, createdAt}));
    return {items};
  },
};
