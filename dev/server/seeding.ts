import {nanoid} from 'nanoid/non-secure';

import type {Schemas} from '@sotto/lib/api/types';

import type {Database} from './Database';
import type {Owner, StoredMessage} from './models';
import {getPauseFields} from './pausing';
import {getTimestamp} from './time';

export interface MessageSeed {
  text: string;
  id?: string;
  ageMinutes?: number;
  /** Defaults to true for a message with a reply. */
  read?: boolean;
  reply?: string;
}

/** `pauseDuration` alone starts a pause now. */
export interface OwnerSeed extends Partial<Owner['account']> {
  password?: string;
  /** Newest first. */
  messages?: MessageSeed[];
  filterTerms?: string[];
  /** Also the default of `blockedSenderCount`. */
  blockedMessageIds?: string[];
  webSessions?: Partial<Schemas['WebSession']>[];
}

export function addMessage(
  database: Database,
  owner: Owner,
  {
    text,
    id = nanoid(),
    ageMinutes = 0,
    reply,
    read = reply !== undefined,
  }: MessageSeed,
): StoredMessage {
  const createdAt = getTimestamp(-ageMinutes);
  const message = {
    id,
    text,
    createdAt,
    read,
    reply: reply === undefined ? null : {text: reply, createdAt},
    sequenceNumber: database.nextSequenceNumber++,
    replyToken: nanoid(32),
    reportReason: null,
  };
  owner.messages.unshift(message);
  return message;
}

function createAccount(seed: Partial<Owner['account']>): Owner['account'] {
  return {
    id: nanoid(),
    email: `${seed.handle ?? 'sam'}@example.com`,
    handle: 'sam_q',
    createdAt: getTimestamp(),
    sendPageHeadline: null,
    safetyFilterOn: true,
    blockedSenderCount: 0,
    notifyOn: true,
    adsRemoved: false,
    timeZone: 'UTC',
    streakDays: 0,
    streakFreezes: 0,
    hasRepliedToday: false,
    ...getPauseFields(seed.pauseDuration ?? null),
    ...seed,
  };
}

export function seedOwner(
  database: Database,
  {
    password = nanoid(12),
    messages = [],
    filterTerms = [],
    blockedMessageIds = [],
    webSessions = [],
    ...accountSeed
  }: OwnerSeed,
): Owner {
  const owner: Owner = {
    account: createAccount({
      blockedSenderCount: blockedMessageIds.length,
      ...accountSeed,
    }),
    password,
    messages: [],
    filterTerms: filterTerms.map(term => ({id: nanoid(), term})),
    blockedMessageIds: [...blockedMessageIds],
    sendTimesMs: [],
    pairingCode: null,
    pushDevice: null,
    rewardToken: null,
  };
  database.owners.push(owner);
  [...messages].reverse().forEach(seed => addMessage(database, owner, seed));
  webSessions.forEach(seed =>
    Object.assign(database.addSession(owner, 'web'), seed),
  );
  return owner;
}
