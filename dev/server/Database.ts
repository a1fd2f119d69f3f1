import {nanoid} from 'nanoid/non-secure';

import type {Schemas} from '@sotto/lib/api/types';
import {normalizeHandle} from '@sotto/lib/handles';

import type {Owner, Session} from './models';
import {normalizeText} from './text';
import {getTimestamp, hasExpired} from './time';

const SESSION_LIFETIMES_MINUTES = {phone: 365 * 24 * 60, web: 12 * 60};

export type Ads = Record<'banner' | 'video', Schemas['Ad']>;

export class Database {
  owners: Owner[] = [];
  nextSequenceNumber = 1;
  private sessions: Session[] = [];

  constructor(readonly ads: Ads) {}

  findOwnerByEmail(email: string): Owner | undefined {
    return this.owners.find(
      ({account}) => account.email === normalizeText(email),
    );
  }

  findOwnerByHandle(handle: string): Owner | undefined {
    return this.owners.find(
      ({account}) => account.handle === normalizeHandle(handle),
    );
  }

  addSession(owner: Owner, kind: Session['kind']): Session {
    const session = {
      id: nanoid(),
      token: nanoid(),
      kind,
      owner,
      browserName: null,
      systemName: null,
      createdAt: getTimestamp(),
      expiresAt: getTimestamp(SESSION_LIFETIMES_MINUTES[kind]),
    };
    this.sessions.unshift(session);
    return session;
  }

  findSession(token: string | null): Session | undefined {
    return this.sessions.find(
      session => session.token === token && !hasExpired(session),
    );
  }

  listSessions(owner: Owner): Session[] {
    return this.sessions.filter(
      session => session.owner === owner && !hasExpired(session),
    );
  }

  deleteSessions(sessions: Session[]): void {
    this.sessions = this.sessions.filter(
      session => !sessions.includes(session),
    );
    for (const session of sessions) {
      if (session.owner.pushDevice?.session === session) {
        session.owner.pushDevice = null;
      }
    }
  }
}
