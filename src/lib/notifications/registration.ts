import {focusManager} from '@tanstack/react-query';
import {nanoid} from 'nanoid';

import type {Unsubscribe} from '@sotto/lib/services/network';
import type {PhoneServices} from '@sotto/lib/services/services';
import type {KeyValueStore} from '@sotto/lib/services/storage';
import {combineSubscriptions} from '@sotto/lib/services/subscriptions';

import {showMissedNotifications} from './delivery';
import {catchErrors} from './errors';

const PUSH_TOKEN_KEY = 'pushToken';

/** A push token exists only while notifications are on. */
export function hasPushToken(accountStore: KeyValueStore): boolean {
  return accountStore.getItem(PUSH_TOKEN_KEY) !== null;
}

/** The server counts missed messages from a token's registration, so the next token starts with none. */
export function deletePushToken(accountStore: KeyValueStore): void {
  accountStore.removeItem(PUSH_TOKEN_KEY);
}

async function registerDevice(services: PhoneServices): Promise<void> {
  const {accountStore, pushGateway} = services;
  const pushToken = accountStore.getItem(PUSH_TOKEN_KEY) ?? nanoid();
  accountStore.setItem(PUSH_TOKEN_KEY, pushToken);
  await pushGateway.register(pushToken);
  if (hasPushToken(accountStore)) {
    await showMissedNotifications(services);
  }
}

/**
 * Registers this device now, on each return to the foreground and on each reconnection.
 * The server notifies one device, so only the phone in use may register.
 */
export function keepDeviceRegistered(services: PhoneServices): Unsubscribe {
  function registerIfFocused(): void {
    if (focusManager.isFocused()) {
      catchErrors(registerDevice(services), services.crashReporter);
    }
  }

  registerIfFocused();
  return combineSubscriptions(
    focusManager.subscribe(registerIfFocused),
    services.liveUpdates.subscribe('connect', registerIfFocused),
  );
}
