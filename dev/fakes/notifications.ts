import type {BackgroundTask, Notifier} from '@sotto/lib/services/notifications';

import type {FakeDevice} from './FakeDevice';

export function createFakeNotifier(device: FakeDevice): Notifier {
  return {
    async getPermission() {
      return device.switches.notificationPermission;
    },
    async requestPermission() {
      const {notificationPermission, permissionPrompt} = device.switches;
      if (notificationPermission === 'undetermined') {
        device.setSwitches({
          notificationPermission:
            permissionPrompt === 'allow' ? 'granted' : 'denied',
        });
      }
      return device.switches.notificationPermission;
    },
    async openSystemSettings() {
      device.setRecords({hasOpenedSystemSettings: true});
    },
    async showNotification(messageId) {
      if (device.switches.notificationPermission === 'granted') {
        device.appendRecord('notifications', {messageId});
      }
    },
    async cancelNotifications() {
      device.setRecords({notifications: []});
    },
    subscribeToPresses: listener => device.subscribeToPresses(listener),
  };
}

export function createFakeBackgroundTask(
  device: FakeDevice,
  recordName: 'isBackgroundFetchRunning' | 'isForegroundServiceRunning',
): BackgroundTask {
  return {
    start: async () => device.setRecords({[recordName]: true}),
    stop: async () => device.setRecords({[recordName]: false}),
  };
}
