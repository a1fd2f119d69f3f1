export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type SessionEndReason =
  'signed_out' | 'revoked' | 'expired' | 'password_reset' | 'account_deleted';

/** Socket.IO events and their payloads. None holds message text. */
export interface LiveEvents {
  /** The socket connected or reconnected, so events may have been missed. */
  connect: undefined;
  /** The server refused the socket's token. */
  unauthorized: undefined;
  'message:created': {messageId: string};
  'messages:changed': undefined;
  'account:changed': undefined;
  'pairing:changed': undefined;
  'session:ended': {reason: SessionEndReason};
  /** Sent to the registered device only. `messageId` is null for a test notification. */
  notification: {messageId: string | null};
}

export interface LiveUpdates {
  /** The socket is open while it has at least one subscriber. */
  subscribe<Name extends keyof LiveEvents>(
    eventName: Name,
    listener: (payload: LiveEvents[Name]) => void,
  ): Unsubscribe;
}
