import {refuseRequest} from '../errors';
import type {Owner, StoredMessage} from '../models';
import type {OwnerRoutes} from '../routeTypes';
import {serializeMessage} from '../serializers';
import {createSearchText} from '../text';

const DEFAULT_PAGE_SIZE = 20;
const MAX_COUNTED_MESSAGES = 100;

export function listVisibleMessages(owner: Owner): StoredMessage[] {
  return owner.messages.filter(message => message.reportReason === null);
}

export function getMessage(
  messages: StoredMessage[],
  id: string,
): StoredMessage {
  return (
    messages.find(message => message.id === id) ??
    refuseRequest('message_not_found')
  );
}

function matchesQuery({text, reply}: StoredMessage, query: string): boolean {
  return createSearchText(`${text}\n${reply?.text ?? ''}`).includes(
    createSearchText(query),
  );
}

export const inboxRoutes: OwnerRoutes = {
  'GET /messages': ({owner, query: parameters = {}}) => {
    const {filter, cursor, limit = DEFAULT_PAGE_SIZE, query = ''} = parameters;
    const messages = listVisibleMessages(owner)
      .filter(message => filter !== 'unanswered' || message.reply === null)
      .filter(message => matchesQuery(message, query))
      .filter(message => !cursor || message.sequenceNumber <= Number(cursor));
    return {
      items: messages.slice(0, limit).map(serializeMessage),
      nextCursor: messages[limit]?.sequenceNumber.toString() ?? null,
    };
  },

  'GET /messages/counts': ({owner}) => {
    const messages = listVisibleMessages(owner);
    const unreadCount = messages.filter(({read}) => !read).length;
    const unansweredCount = messages.filter(({reply}) => !reply).length;
    return {
      unread: Math.min(unreadCount, MAX_COUNTED_MESSAGES),
      unanswered: Math.min(unansweredCount, MAX_COUNTED_MESSAGES),
    };
  },

  'GET /messages/{id}': ({owner, path}) =>
    serializeMessage(getMessage(listVisibleMessages(owner), path.id)),
};
