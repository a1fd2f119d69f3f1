import type {Message} from '@sotto/lib/api/types';

import type {StoredMessage} from '../models';
import type {OwnerContext, OwnerRoutes} from '../routeTypes';
import {serializeMessage} from '../serializers';
import {validateMessageText} from '../text';
import {getTimestamp} from '../time';
import {getMessage, listVisibleMessages} from './inbox';

type MessageRequest = OwnerContext & {path: {id: string}};

function getRequestedMessage({owner, path}: MessageRequest): StoredMessage {
  return getMessage(listVisibleMessages(owner), path.id);
}

function updateMessage(
  request: MessageRequest,
  changes: Partial<StoredMessage>,
): Message {
  const message = Object.assign(getRequestedMessage(request), changes);
  request.sockets.emitToOwner(request.owner, 'messages:changed');
  return serializeMessage(message);
}

function deleteMessages({owner, sockets}: OwnerContext, ids: string[]): void {
  owner.messages = owner.messages.filter(({id}) => !ids.includes(id));
  sockets.emitToOwner(owner, 'messages:changed');
}

export const messageRoutes: OwnerRoutes = {
  'PATCH /messages/{id}': request => updateMessage(request, request.body),

  'DELETE /messages/{id}': request =>
    deleteMessages(request, [getRequestedMessage(request).id]),

  'POST /messages/bulk-delete': request =>
    deleteMessages(request, request.body.ids),

  'POST /messages/mark-all-read': ({owner, sockets}) => {
    for (const message of owner.messages) {
      message.read = true;
    }
    sockets.emitToOwner(owner, 'messages:changed');
  },

  'POST /messages/{id}/reply': request => {
    const {account} = request.owner;
    const text = validateMessageText(request.body.text);
    const {reply} = getRequestedMessage(request);
    if (reply === null && !account.hasRepliedToday) {
      account.streakDays += 1;
      account.hasRepliedToday = true;
    }
    const createdAt = reply?.createdAt ?? getTimestamp();
    return updateMessage(request, {read: true, reply: {text, createdAt}});
  },

  'DELETE /messages/{id}/reply': request => {
    updateMessage(request, {reply: null});
  },

  'POST /messages/{id}/report': request => {
    updateMessage(request, {reportReason: request.body.reason});
  },
};
