import type {
  LiveEvents,
  LiveUpdates,
  SessionEndReason,
} from '@sotto/lib/services/network';
import type {TokenStore} from '@sotto/lib/services/storage';

import type {Database} from './Database';
import type {Owner, Session} from './models';

type EventName = keyof LiveEvents;

interface Subscription {
  eventName: EventName;
  token: string | null;
  listener(payload: LiveEvents[EventName]): void;
}

export class SocketServer {
  private readonly subscriptions = new Set<Subscription>();

  constructor(private readonly database: Database) {}

  createLiveUpdates(tokenStore: TokenStore): LiveUpdates {
    const socketSubscriptions = new Set<Subscription>();

    return {
      subscribe: (eventName, listener) => {
        const token = tokenStore.getToken();
        const subscription: Subscription = {eventName, token, listener};
        if (socketSubscriptions.size === 0) {
          const isAuthorized = this.database.findSession(token) !== undefined;
          this.deliverEvent(
            socketSubscriptions,
            token,
            isAuthorized ? 'connect' : 'unauthorized',
          );
        }
        socketSubscriptions.add(subscription);
        this.subscriptions.add(subscription);

        return () => {
          socketSubscriptions.delete(subscription);
          this.subscriptions.delete(subscription);
        };
      },
    };
  }

  emitToSession<Name extends EventName>(
    session: Session,
    eventName: Name,
    payload?: LiveEvents[Name],
  ): void {
    // A socket that connects later misses the event.
    if ([...this.subscriptions].some(({token}) => token === session.token)) {
      this.deliverEvent(this.subscriptions, session.token, eventName, payload);
    }
  }

  emitToOwner<Name extends EventName>(
    owner: Owner,
    eventName: Name,
    payload?: LiveEvents[Name],
  ): void {
    this.database
      .listSessions(owner)
      .forEach(session => this.emitToSession(session, eventName, payload));
  }

  endSessions(sessions: Session[], reason: SessionEndReason): void {
    this.database.deleteSessions(sessions);
    sessions.forEach(session =>
      this.emitToSession(session, 'session:ended', {reason}),
    );
  }

  private deliverEvent(
    subscriptions: Set<Subscription>,
    token: string | null,
    eventName: EventName,
    payload?: LiveEvents[EventName],
  ): void {
    setTimeout(() => {
      [...subscriptions]
        .filter(subscription => subscription.token === token)
        .filter(subscription => subscription.eventName === eventName)
        .forEach(subscription => subscription.listener(payload));
    }, 0);
  }
}
