import {io} from 'socket.io-client';

import type {LiveEvents, LiveUpdates} from '@sotto/lib/services/network';
import type {TokenStore} from '@sotto/lib/services/storage';

const HANDSHAKE_TIMEOUT_MS = 10_000;

interface LiveUpdatesOptions {
  baseUrl: string;
  tokenStore: TokenStore;
}

export function createSocketLiveUpdates({
  baseUrl,
  tokenStore,
}: LiveUpdatesOptions): LiveUpdates {
  const socket = io(baseUrl, {transports: ['websocket'], autoConnect: false});
  let socketToken: string | null = null;
  let subscriberCount = 0;

  // During a database outage the server opens the transport but never answers the handshake.
  socket.io.on('open', () => {
    const {engine} = socket.io;
    setTimeout(() => {
      if (!socket.connected) {
        engine.close();
      }
    }, HANDSHAKE_TIMEOUT_MS);
  });

  function connectWithCurrentToken(): void {
    const token = tokenStore.getToken();
    if (socket.active && token === socketToken) {
      return;
    }
    socketToken = token;
    socket.auth = {token};
    socket.disconnect().connect();
  }

  return {
    subscribe(eventName, listener) {
      const socketEventName: string =
        eventName === 'unauthorized' ? 'connect_error' : eventName;

      function handleEvent(payload: LiveEvents[typeof eventName]): void {
        // After a network error the socket stays active and reconnects by itself.
        const isNetworkError = eventName === 'unauthorized' && socket.active;
        if (!isNetworkError) {
          listener(payload);
        }
      }

      socket.on(socketEventName, handleEvent);
      subscriberCount += 1;
      connectWithCurrentToken();

      return () => {
        socket.off(socketEventName, handleEvent);
        subscriberCount -= 1;
        if (subscriberCount === 0) {
          socket.disconnect();
        }
      };
    },
  };
}
