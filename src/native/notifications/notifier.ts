import {Linking, Platform} from 'react-native';

import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';

import type {
  NotificationPermission,
  Notifier,
} from '@sotto/lib/services/notifications';
import type {KeyValueStore} from '@sotto/lib/services/storage';

import {i18n} from '../../../i18n/i18n';
import {commonAndroidOptions} from './androidOptions';

const CHANNEL_ID = 'messages';
const TEST_NOTIFICATION_ID = 'test';
const HAS_REQUESTED_PERMISSION_KEY = 'hasRequestedNotificationPermission';
const RUNTIME_PERMISSION_API_LEVEL = 33;

async function showNotification(messageId: string | null): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications.system.messageChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: messageId ?? TEST_NOTIFICATION_ID,
    title: i18n.t(
      messageId
        ? 'notifications.system.newMessage'
        : 'notifications.system.test',
    ),
    data: messageId ? {messageId} : {},
    android: {
      ...commonAndroidOptions,
      channelId: CHANNEL_ID,
      showTimestamp: true,
    },
    ios: {sound: 'default'},
  });
}

export function createNotifier(
  deviceStore: KeyValueStore,
  subscribeToPresses: Notifier['subscribeToPresses'],
): Notifier {
  // Android reports DENIED before the first request too.
  const isAwaitingAndroidRequest = (): boolean =>
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    deviceStore.getItem(HAS_REQUESTED_PERMISSION_KEY) === null;

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return isAwaitingAndroidRequest() ? 'undetermined' : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID))
          ? 'denied'
          : 'granted';
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      deviceStore.setItem(HAS_REQUESTED_PERMISSION_KEY, 'true');
      return getPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    showNotification,
    cancelNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses,
  };
}
