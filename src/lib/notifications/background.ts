import {hasStatus} from '@sotto/lib/api/ApiError';
import type {Unsubscribe} from '@sotto/lib/services/network';
import type {PhoneServices} from '@sotto/lib/services/services';
import {combineSubscriptions} from '@sotto/lib/services/subscriptions';

import {showMissedNotifications, subscribeToNotifications} from './delivery';
import {catchErrors} from './errors';

export async function stopNotifications({
  backgroundFetch,
  foregroundService,
  notifier,
}: PhoneServices): Promise<void> {
  await Promise.all([
    notifier.cancelNotifications(),
    foregroundService?.stop(),
    backgroundFetch.stop(),
  ]);
}

/** With the app closed, no screen is mounted to see the session end. */
async function endSessionInBackground(services: PhoneServices): Promise<void> {
  services.accountStore.clear();
  await services.tokenStore.clearToken();
  await services.fileStore.deleteFiles();
  await stopNotifications(services);
}

async function pollForMessages(services: PhoneServices): Promise<void> {
  const requestToken = services.tokenStore.getToken();
  try {
    await showMissedNotifications(services);
  } catch (error) {
    if (
      !hasStatus(error, 401) ||
      requestToken !== services.tokenStore.getToken()
    ) {
      throw error;
    }
    await endSessionInBackground(services);
  }
}

export function handleBackgroundFetch(services: PhoneServices): Promise<void> {
  return catchErrors(pollForMessages(services), services.crashReporter);
}

/** The foreground service's subscription, which keeps the socket open with the app closed. */
export function subscribeInBackground(services: PhoneServices): Unsubscribe {
  const {liveUpdates, crashReporter} = services;
  return combineSubscriptions(
    subscribeToNotifications(services),
    liveUpdates.subscribe('session:ended', () =>
      catchErrors(endSessionInBackground(services), crashReporter),
    ),
    // An open app signs out on a 401, which it would ignore if the token were cleared first.
    liveUpdates.subscribe('unauthorized', () =>
      handleBackgroundFetch(services),
    ),
  );
}
