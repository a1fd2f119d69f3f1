import type {Unsubscribe} from './network';

export interface PushGateway {
  /** Selects this device, identified by a random `token`, as the one to notify. */
  register(token: string): Promise<void>;
  /** Asks the backend to notify the owner's device. It accepts only the caller's own id. */
  notifyNewMessage(ownerId: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Displays local notifications. `messageId` is null for a test notification. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  showNotification(messageId: string | null): Promise<void>;
  cancelNotifications(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (messageId: string) => void): Unsubscribe;
}

/** Work that continues while the app is closed. */
export interface BackgroundTask {
  start(): Promise<void>;
  stop(): Promise<void>;
}
