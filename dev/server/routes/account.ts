import type {Account} from '@sotto/lib/api/types';

import type {Owner} from '../models';
import {getPauseFields} from '../pausing';
import type {OwnerContext, OwnerRoutes} from '../routeTypes';
import {serializeAccount, serializeMessage} from '../serializers';
import {getTimestamp} from '../time';
import {listVisibleMessages} from './inbox';

export function updateAccount(
  {owner, sockets}: OwnerContext,
  changes: Partial<Owner['account']>,
): Account {
  Object.assign(owner.account, changes);
  sockets.emitToOwner(owner, 'account:changed');
  return serializeAccount(owner);
}

export const accountRoutes: OwnerRoutes = {
  'GET /account': ({owner}) => serializeAccount(owner),

  'PATCH /account': request => {
    const {
      body,
      owner: {account},
    } = request;
    const {sendPageHeadline = account.sendPageHeadline} = body;
    return updateAccount(request, {
      sendPageHeadline: sendPageHeadline?.trim() || null,
      safetyFilterOn: body.safetyFilterOn ?? account.safetyFilterOn,
      notifyOn: body.notifyOn ?? account.notifyOn,
      timeZone: body.timeZone ?? account.timeZone,
    });
  },

  'DELETE /account': ({database, sockets, owner}) => {
    database.owners = database.owners.filter(other => other !== owner);
    sockets.endSessions(database.listSessions(owner), 'account_deleted');
  },

  'PUT /account/pause': request =>
    updateAccount(request, getPauseFields(request.body.duration)),

  'DELETE /account/pause': request =>
    updateAccount(request, getPauseFields(null)),

  'GET /account/export': ({owner}) => ({
    exportedAt: getTimestamp(),
    profile: serializeAccount(owner),
    filterTerms: owner.filterTerms.map(({term}) => term),
    messages: listVisibleMessages(owner).map(serializeMessage),
  }),
};
