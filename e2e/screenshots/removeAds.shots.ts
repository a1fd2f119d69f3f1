import {defineAppShots} from './harness/appShots';

function openPage({page}) {
  return page.getByRole('button', {name: 'Remove ads'}).click();
}

async function startPurchase({page}) {
  await openPage({page});
  await page.getByRole('button', {name: 'Remove ads for'}).click();
}

async function restorePurchase({page}) {
  await openPage({page});
  await page.getByRole('button', {name: 'Restore purchase'}).click();
}

defineAppShots({
  banner: {expected: 'Ad · Sotto'},
  offer: {steps: openPage, expected: 'Remove ads for $2.99'},
  submitting: {
    faults: {'POST /purchases': 'hang'},
    steps: startPurchase,
    expected: page =>
      page.getByRole('button', {name: 'Remove ads for', disabled: true}),
  },
  pending: {
    switches: {payment: 'pending'},
    steps: startPurchase,
    expected: 'Payment pending',
  },
  canceled: {
    switches: {payment: 'canceled'},
    steps: startPurchase,
    expected: 'Purchase canceled',
  },
  refused: {
    switches: {payment: 'refused'},
    steps: startPurchase,
    expected: 'Payment didn’t go through',
  },
  unverified: {
    faults: {'POST /purchases': 'unreachable'},
    steps: startPurchase,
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
    steps: restorePurchase,
    expected: 'We couldn’t remove ads',
  },
  'nothing to restore': {
    steps: restorePurchase,
    expected: 'Nothing to restore',
  },
  'store unavailable': {
    switches: {playStore: 'unavailable'},
    steps: openPage,
    expected: 'Can’t reach Google Play',
  },
  offline: {
    async steps({page, device}) {
      await openPage({page});
      await device.setSwitches({network: 'offline'});
    },
    expected: 'Go online to buy',
  },
  owned: {steps: startPurchase, expected: 'You’re ad-free'},
});
