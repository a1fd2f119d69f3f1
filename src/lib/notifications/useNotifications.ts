import {useEffect, useEffectEvent} from 'react';

import {useMessageCountsQuery} from '@sotto/lib/queries/messages';
import {
  useInstantNotifications,
  useNotificationStatus,
} from '@sotto/lib/queries/notifications';
import {usePhoneServices} from '@sotto/lib/services/context';
import type {BackgroundTask} from '@sotto/lib/services/notifications';

import {stopNotifications} from './background';
import {subscribeToNotifications} from './delivery';
import {catchErrors} from './errors';
import {deletePushToken, keepDeviceRegistered} from './registration';

interface NotificationOptions {
  onOpenMessage: (messageId: string) => void;
}

/** Leaves `task` as it is while `shouldRun` is undefined, and on unmount, since it outlives the screens. */
function useBackgroundTask(
  task: BackgroundTask | null,
  shouldRun: boolean | undefined,
): void {
  const {crashReporter} = usePhoneServices();

  useEffect(() => {
    if (task !== null && shouldRun !== undefined) {
      catchErrors(shouldRun ? task.start() : task.stop(), crashReporter);
    }
  }, [task, shouldRun, crashReporter]);
}

/** Delivers notifications for the signed-in account. Mount it once, after the account has loaded. */
export function useNotifications({onOpenMessage}: NotificationOptions): void {
  const services = usePhoneServices();
  const status = useNotificationStatus();
  const [isInstantOn] = useInstantNotifications();
  const isOn = status === undefined ? undefined : status === 'on';
  const isInboxRead = useMessageCountsQuery().data?.unread === 0;
  const handlePress = useEffectEvent(onOpenMessage);

  useBackgroundTask(services.backgroundFetch, isOn);
  useBackgroundTask(services.foregroundService, isOn && isInstantOn);

  useEffect(
    () =>
      services.notifier.subscribeToPresses(messageId => handlePress(messageId)),
    [services],
  );
  useEffect(
    () => (isOn ? subscribeToNotifications(services) : undefined),
    [services, isOn],
  );
  useEffect(
    () => (isOn ? keepDeviceRegistered(services) : undefined),
    [services, isOn],
  );

  useEffect(() => {
    if (isOn === false) {
      deletePushToken(services.accountStore);
    }
  }, [services, isOn]);

  useEffect(() => {
    if (isInboxRead) {
      catchErrors(
        services.notifier.cancelNotifications(),
        services.crashReporter,
      );
    }
  }, [services, isInboxRead]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, with the session intact.
      if (services.tokenStore.getToken() === null) {
        catchErrors(stopNotifications(services), services.crashReporter);
      }
    },
    [services],
  );
}
