import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {defineAppShots} from './harness/appShots';

function openRemoveAds(page: Page) {
  return getButton(page, 'Remove ads').click();
}

async function startPurchase(page: Page) {
  await openRemoveAds(page);
  await getButton(page, /^Remove ads for/).click();
}

async function restorePurchase(page: Page) {
  await openRemoveAds(page);
  await getButton(page, 'Restore purchase').click();
}

defineAppShots({
  banner: {expected: 'Ad · Sotto'},
  offer: {
    steps: ({page}) => openRemoveAds(page),
    expected: 'Remove ads for $2.99',
  },
  submitting: {
    faults: {'POST /purchases': 'hang'},
    steps: ({page}) => startPurchase(page),
    expected: page =>
      page.getByRole('button', {name: 'Remove ads for', disabled: true}),
  },
  pending: {
    switches: {payment: 'pending'},
    steps: ({page}) => startPurchase(page),
    expected: 'Payment pending',
  },
  canceled: {
    switches: {payment: 'canceled'},
    steps: ({page}) => startPurchase(page),
    expected: 'Purchase canceled',
  },
  refused: {
    switches: {payment: 'refused'},
    steps: ({page}) => startPurchase(page),
    expected: 'Payment didn’t go through',
  },
  unverified: {
    faults: {'POST /purchases': 'unreachable'},
    steps: ({page}) => startPurchase(page),
    expected: 'Your purchase is safe',
  },
  rejected: {
    switches: {ownedPurchase: 'acknowledged'},
    faults: {
      'POST /purchases': {
        status: 409,
        message: 'This purchase belongs to another Sotto account.',
      },
    },
    steps: ({page}) => restorePurchase(page),
    expected: 'We couldn’t remove ads',
  },
  'nothing to restore': {
    steps: ({page}) => restorePurchase(page),
    expected: 'Nothing to restore',
  },
  'store unavailable': {
    switches: {playStore: 'unavailable'},
    steps: ({page}) => openRemoveAds(page),
    expected: 'Can’t reach Google Play',
  },
  offline: {
    async steps({page, device}) {
      await openRemoveAds(page);
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can buy when',
  },
  owned: {steps: ({page}) => startPurchase(page), expected: 'You’re ad-free'},
});
