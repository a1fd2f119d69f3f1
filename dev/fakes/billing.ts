import {nanoid} from 'nanoid/non-secure';

import type {Billing, Purchase} from '@sotto/lib/services/billing';
import type {KeyValueStore} from '@sotto/lib/services/storage';

import type {FakeDevice} from './FakeDevice';

export const PLAY_ACCOUNT_ID_KEY = 'fakePlayAccountId';

/** `store` keeps the purchase token the same across launches, as Google Play does. */
export function createFakeBilling(
  device: FakeDevice,
  store: KeyValueStore,
): Billing {
  function assertAvailable(): void {
    if (device.switches.playStore === 'unavailable') {
      throw new Error('Billing failed: the playStore switch is "unavailable"');
    }
  }

  function createPurchase(state: Purchase['state']): Purchase {
    const playAccountId = store.getItem(PLAY_ACCOUNT_ID_KEY) ?? nanoid();
    store.setItem(PLAY_ACCOUNT_ID_KEY, playAccountId);
    // The development server's Play gateway reads the state from this prefix.
    const prefix = state === 'pending' ? 'pending' : 'completed';
    return {purchaseToken: `${prefix}-${playAccountId}`, state};
  }

  return {
    async getProduct() {
      assertAvailable();
      return {displayPrice: '$2.99'};
    },
    async purchase() {
      assertAvailable();
      const {payment} = device.switches;
      if (payment === 'canceled' || payment === 'refused') {
        return payment;
      }
      device.setSwitches({ownedPurchase: payment});
      return createPurchase(payment);
    },
    async restore() {
      assertAvailable();
      const {ownedPurchase} = device.switches;
      return ownedPurchase === 'none' ? null : createPurchase(ownedPurchase);
    },
  };
}
