import type {KeyValueStore} from '@sotto/lib/services/storage';

function getDraftKey(messageId: string): string {
  return `replyDraft:${messageId}`;
}

export function loadReplyDraft(
  store: KeyValueStore,
  messageId: string,
): string | null {
  return store.getItem(getDraftKey(messageId));
}

export function saveReplyDraft(
  store: KeyValueStore,
  messageId: string,
  text: string,
): void {
  store.setItem(getDraftKey(messageId), text);
}

export function deleteReplyDraft(
  store: KeyValueStore,
  messageId: string,
): void {
  store.removeItem(getDraftKey(messageId));
}
