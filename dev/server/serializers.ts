import type {Account, Message} from '@sotto/lib/api/types';

import type {Owner, StoredMessage} from './models';
import {getPauseFields, isPaused} from './pausing';

export const PUBLIC_URL = 'https://sotto.example';

export function buildLink(handle: string): string {
  return `${PUBLIC_URL}/${handle}`;
}

export function serializeAccount({account}: Owner): Account {
  return {
    ...account,
    ...(isPaused(account) ? {} : getPauseFields(null)),
    link: account.handle && buildLink(account.handle),
  };
}

export function serializeMessage(message: StoredMessage): Message {
  const {id, text, createdAt, read, reply} = message;
  return {id, text, createdAt, read, reply};
}
