import notifee, {AndroidImportance} from '@notifee/react-native';

import type {Unsubscribe} from '@sotto/lib/services/network';
import type {BackgroundTask} from '@sotto/lib/services/notifications';

import {i18n} from '../../../i18n/i18n';
import {commonAndroidOptions} from './androidOptions';

const CHANNEL_ID = 'connection';
const NOTIFICATION_ID = 'connection';

async function showServiceNotification(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications.instant.label'),
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: i18n.t('notifications.system.serviceTitle'),
    body: i18n.t('notifications.system.serviceBody'),
    android: {
      ...commonAndroidOptions,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      autoCancel: false,
    },
  });
}

/** An Android foreground service that holds the subscription made by `subscribe` while it runs. */
export function createForegroundService(
  subscribe: () => Unsubscribe,
): BackgroundTask {
  let unsubscribe: Unsubscribe | null = null;
  let lastTransition = Promise.resolve();

  // JavaScript timers, which reconnect the socket, run in the background while this is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));

  async function startService(): Promise<void> {
    await showServiceNotification();
    unsubscribe ??= subscribe();
  }

  async function stopService(): Promise<void> {
    if (unsubscribe) {
      unsubscribe();
      unsubscribe = null;
      await notifee.stopForegroundService();
    }
  }

  // A stop that completed before an earlier start would leave the service running.
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  return {
    start: () => enqueueTransition(startService),
    stop: () => enqueueTransition(stopService),
  };
}
