import type {KeyValueStore} from '@sotto/lib/services/storage';

interface HistoryEntry {
  messageId: string;
  notifiedAtMs: number;
}

const HISTORY_KEY = 'notificationHistory';
const MAX_ENTRY_COUNT = 100;

/** Newest first. */
function readHistory(store: KeyValueStore): HistoryEntry[] {
  return JSON.parse(store.getItem(HISTORY_KEY) ?? '[]');
}

/** Records `messageId` as notified. Returns false if it already was. */
export function addToHistory(store: KeyValueStore, messageId: string): boolean {
  const history = readHistory(store);
  if (history.some(entry => entry.messageId === messageId)) {
    return false;
  }
  const newHistory = [{messageId, notifiedAtMs: Date.now()}, ...history];
  store.setItem(
    HISTORY_KEY,
    JSON.stringify(newHistory.slice(0, MAX_ENTRY_COUNT)),
  );
  return true;
}

/** True for a message so old that its entry may have been evicted from the history. */
export function isOlderThanHistory(
  store: KeyValueStore,
  createdAt: string,
): boolean {
  const oldestEntry = readHistory(store)[MAX_ENTRY_COUNT - 1];
  return (
    oldestEntry !== undefined &&
    Date.parse(createdAt) < oldestEntry.notifiedAtMs
  );
}
