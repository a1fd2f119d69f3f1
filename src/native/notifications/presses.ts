import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type {Notifier} from '@sotto/lib/services/notifications';

/** Starts listening at once, and holds the latest press until a screen subscribes. */
export async function trackPresses(): Promise<Notifier['subscribeToPresses']> {
  let currentListener: ((messageId: string) => void) | null = null;
  let pendingMessageId: string | null = null;
  let lastMessageId: string | null = null;

  function handlePress(notification: Notification | undefined): void {
    const messageId = notification?.data?.messageId;
    // The press that launches the app can arrive both as an event and as the initial notification.
    if (typeof messageId !== 'string' || messageId === lastMessageId) {
      return;
    }
    lastMessageId = messageId;
    if (currentListener) {
      currentListener(messageId);
    } else {
      pendingMessageId = messageId;
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  const initialNotification = await notifee.getInitialNotification();
  handlePress(initialNotification?.notification);

  return listener => {
    currentListener = listener;
    if (pendingMessageId !== null) {
      listener(pendingMessageId);
      pendingMessageId = null;
    }
    return () => {
      currentListener = null;
    };
  };
}
