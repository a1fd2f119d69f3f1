import {hoursToMilliseconds} from 'date-fns';

import {normalizeHandle} from '@sotto/lib/handles';

import type {Database} from '../Database';
import {refuseRequest} from '../errors';
import type {Owner, StoredMessage} from '../models';
import {isPaused} from '../pausing';
import type {PublicRoutes, ServerContext} from '../routeTypes';
import {addMessage} from '../seeding';
import {containsTerm, validateMessageText} from '../text';

const MAX_SENDS_PER_HOUR = 10;

function getRecipient(database: Database, handle: string): Owner {
  return database.findOwnerByHandle(handle) ?? refuseRequest('link_not_found');
}

function consumeQuota({sendTimesMs}: Owner): void {
  const windowStartMs = Date.now() - hoursToMilliseconds(1);
  const sendCount = sendTimesMs.filter(timeMs => timeMs > windowStartMs).length;
  if (sendCount >= MAX_SENDS_PER_HOUR) {
    refuseRequest('rate_limited');
  }
  sendTimesMs.push(Date.now());
}

export function deliverMessage(
  {database, sockets}: ServerContext,
  owner: Owner,
  text: string,
): StoredMessage {
  const {account, pushDevice} = owner;
  const message = addMessage(database, owner, {text});
  const payload = {messageId: message.id};
  sockets.emitToOwner(owner, 'message:created', payload);
  pushDevice?.messageIds.push(message.id);
  if (account.notifyOn && pushDevice !== null) {
    sockets.emitToSession(pushDevice.session, 'notification', payload);
  }
  return message;
}

export const senderRoutes: PublicRoutes = {
  'GET /s/{handle}': ({database, path}) => ({
    handle: normalizeHandle(path.handle),
    paused: isPaused(getRecipient(database, path.handle).account),
  }),

  'POST /s/{handle}/messages': request => {
    const text = validateMessageText(request.body.text);
    const owner = getRecipient(request.database, request.path.handle);
    if (isPaused(owner.account)) {
      refuseRequest('link_paused');
    }
    if (owner.filterTerms.some(({term}) => containsTerm(text, term))) {
      refuseRequest('message_refused');
    }
    consumeQuota(owner);
    return {replyToken: deliverMessage(request, owner, text).replyToken};
  },

  'GET /r/{token}': ({database, path}) => {
    const {text, reply} =
      database.owners
        .flatMap(owner => owner.messages)
        .find(message => message.replyToken === path.token) ??
      refuseRequest('conversation_not_found');
    return {message: text, reply: reply?.text ?? null};
  },
};
