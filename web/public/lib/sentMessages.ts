// One key per message, so that two tabs cannot overwrite each other's list.
const KEY_PREFIX = 'sotto.sent.';

export interface SentMessage {
  replyToken: string;
  sentAt: string;
}

/** Returns null where `localStorage` is null, blocked or full, as in some in-app browsers. */
function accessStorage<Result>(
  operation: (storage: Storage) => Result,
): Result | null {
  try {
    return operation(localStorage);
  } catch {
    return null;
  }
}

export function saveSentMessage(replyToken: string): void {
  accessStorage(storage =>
    storage.setItem(KEY_PREFIX + replyToken, new Date().toISOString()),
  );
}

export function hasSentMessage(replyToken: string): boolean {
  return (
    accessStorage(storage => storage.getItem(KEY_PREFIX + replyToken)) !== null
  );
}

export function removeSentMessage(replyToken: string): void {
  accessStorage(storage => storage.removeItem(KEY_PREFIX + replyToken));
}

/** Returns the messages newest first, or null when storage is unavailable. */
export function listSentMessages(): SentMessage[] | null {
  return accessStorage(storage =>
    Object.entries<string>(storage)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, sentAt]) => ({
        replyToken: key.slice(KEY_PREFIX.length),
        sentAt,
      }))
      .sort((first, second) => second.sentAt.localeCompare(first.sentAt)),
  );
}
