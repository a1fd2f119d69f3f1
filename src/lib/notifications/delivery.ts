import type {Unsubscribe} from '@sotto/lib/services/network';
import type {PhoneServices} from '@sotto/lib/services/services';
import {combineSubscriptions} from '@sotto/lib/services/subscriptions';

import {catchErrors} from './errors';
import {addToHistory, isOlderThanHistory} from './history';

async function notifyOnce(
  {accountStore, notifier}: PhoneServices,
  messageId: string | null,
): Promise<void> {
  const isTest = messageId === null;
  if (isTest || addToHistory(accountStore, messageId)) {
    await notifier.showNotification(messageId);
  }
}

/** Shows a notification for each unread message that arrived while the socket was closed. */
export async function showMissedNotifications(
  services: PhoneServices,
): Promise<void> {
  const {api, accountStore, tokenStore} = services;
  const requestToken = tokenStore.getToken();
  const {items} = await api.get('/push/pending');
  if (tokenStore.getToken() !== requestToken) {
    return;
  }

  const recentItems = items.filter(
    item => !isOlderThanHistory(accountStore, item.createdAt),
  );
  for (const {messageId} of recentItems.reverse()) {
    await notifyOnce(services, messageId);
  }
}

export function subscribeToNotifications(services: PhoneServices): Unsubscribe {
  const {liveUpdates, crashReporter} = services;
  return combineSubscriptions(
    liveUpdates.subscribe('notification', ({messageId}) =>
      catchErrors(notifyOnce(services, messageId), crashReporter),
    ),
    liveUpdates.subscribe('connect', () =>
      catchErrors(showMissedNotifications(services), crashReporter),
    ),
  );
}
