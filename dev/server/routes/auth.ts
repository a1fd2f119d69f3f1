import type {Schemas} from '@sotto/lib/api/types';

import type {Database} from '../Database';
import {refuseRequest} from '../errors';
import type {Owner} from '../models';
import type {OwnerRoutes, PublicRoutes} from '../routeTypes';
import {seedOwner} from '../seeding';
import {serializeAccount} from '../serializers';
import {normalizeText} from '../text';

/** The only code that sign-up and password reset accept. */
export const EMAIL_CODE = '482916';

function verifyCode(code: string): void {
  if (code !== EMAIL_CODE) {
    refuseRequest('invalid_code');
  }
}

function startSession(
  database: Database,
  owner: Owner,
): Schemas['Authentication'] {
  const {token} = database.addSession(owner, 'phone');
  return {token, account: serializeAccount(owner)};
}

export const publicAuthRoutes: PublicRoutes = {
  'POST /auth/code': () => undefined,

  'POST /auth/signup': ({database, body: {email, code, password}}) => {
    verifyCode(code);
    if (database.findOwnerByEmail(email)) {
      refuseRequest('account_exists');
    }
    const seed = {email: normalizeText(email), password, handle: null};
    return startSession(database, seedOwner(database, seed));
  },

  'POST /auth/signin': ({database, body: {email, password}}) => {
    const owner = database.findOwnerByEmail(email);
    if (owner?.password !== password) {
      refuseRequest('invalid_credentials');
    }
    return startSession(database, owner);
  },

  'POST /auth/password-reset': ({database, sockets, body}) => {
    verifyCode(body.code);
    const owner =
      database.findOwnerByEmail(body.email) ??
      refuseRequest('account_not_found');
    owner.password = body.password;
    sockets.endSessions(database.listSessions(owner), 'password_reset');
    return startSession(database, owner);
  },
};

export const authRoutes: OwnerRoutes = {
  'POST /auth/signout': ({sockets, session}) =>
    sockets.endSessions([session], 'signed_out'),
};
