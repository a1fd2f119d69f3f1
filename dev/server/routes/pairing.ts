import {customAlphabet} from 'nanoid/non-secure';

import type {Schemas} from '@sotto/lib/api/types';

import {refuseRequest} from '../errors';
import {HttpError} from '../HttpError';
import type {Owner, Session} from '../models';
import type {OwnerContext, OwnerRoutes, PublicRoutes} from '../routeTypes';
import {buildLink} from '../serializers';
import {getTimestamp, hasExpired} from '../time';

const CODE_LIFETIME_MINUTES = 5;

const generateCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 6);

function requireHandle({account}: Owner): string {
  return account.handle ?? refuseRequest('handle_required');
}

function listWebSessions({database, owner}: OwnerContext): Session[] {
  return database.listSessions(owner).filter(({kind}) => kind === 'web');
}

function serializeSession(session: Session): Schemas['WebSession'] {
  const {id, browserName, systemName, createdAt, expiresAt} = session;
  return {id, browserName, systemName, createdAt, expiresAt};
}

export const pairingRoutes: OwnerRoutes = {
  'POST /pair/code': ({owner}) => {
    requireHandle(owner);
    owner.pairingCode = {
      code: generateCode(),
      expiresAt: getTimestamp(CODE_LIFETIME_MINUTES),
    };
    return owner.pairingCode;
  },

  'GET /pair/sessions': request => ({
    items: listWebSessions(request).map(serializeSession),
  }),

  'DELETE /pair/sessions/{id}': request => {
    const {owner, sockets, path} = request;
    const session =
      listWebSessions(request).find(({id}) => id === path.id) ??
      refuseRequest('session_not_found');
    sockets.endSessions([session], 'revoked');
    sockets.emitToOwner(owner, 'pairing:changed');
  },
};

export const publicPairingRoutes: PublicRoutes = {
  'POST /pair/redeem': ({database, sockets, body}) => {
    const owner = database.owners.find(
      ({pairingCode}) =>
        pairingCode?.code === body.code.toUpperCase() &&
        !hasExpired(pairingCode),
    );
    if (owner === undefined) {
      throw new HttpError(
        422,
        'invalid_code',
        'That code is wrong or has expired. Get a new one in the app.',
      );
    }
    owner.pairingCode = null;
    const {token, expiresAt} = database.addSession(owner, 'web');
    sockets.emitToOwner(owner, 'pairing:changed');
    return {token, expiresAt};
  },
};

export const viewerProfileRoutes: OwnerRoutes = {
  'GET /pair/profile': ({owner, session: {expiresAt}}) => {
    const {sendPageHeadline, streakDays} = owner.account;
    const handle = requireHandle(owner);
    const link = buildLink(handle);
    return {handle, link, sendPageHeadline, streakDays, expiresAt};
  },
};
