import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../../test/presses';
import {findButton, getButton} from '../../../../test/queries';
import {renderApp} from '../../../../test/renderApp';
import {renderSettingsTab} from '../../../../test/renderSettings';

const PURCHASE_LABEL = 'Remove ads for $2.99';
const RESTORE_LABEL = 'Restore purchase';

async function renderRemoveAdsPage(switches) {
  const app = await renderApp({switches: {platform: 'android', ...switches}});

  await pressButton('Remove ads');
  return app;
}

it.each([
  [false, 'Remove ads, $2.99'],
  [true, 'Remove ads, Purchased'],
])('labels the Settings row for adsRemoved %s', async (adsRemoved, name) => {
  await renderSettingsTab({
    owner: {adsRemoved},
    switches: {platform: 'android'},
  });

  expect(await findButton(name)).toBeOnTheScreen();
});

it('has no Settings row on iOS', async () => {
  await renderSettingsTab({switches: {platform: 'ios'}});

  expect(screen.queryByText('Remove ads')).not.toBeOnTheScreen();
});

it.each(['One payment. No subscription.', 'Reward videos go too'])(
  'states "%s" before the purchase',
  async expectedText => {
    await renderRemoveAdsPage();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('removes the banner after a purchase', async () => {
  await renderRemoveAdsPage();

  await pressButton(PURCHASE_LABEL);
  await pressButton('Done');

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
  expect(screen.queryByText('Ad · Sotto')).not.toBeOnTheScreen();
});

it.each([
  ['pending', 'Payment pending'],
  ['canceled', 'Purchase canceled'],
  ['refused', 'Payment didn’t go through'],
])('keeps ads after a %s payment', async (payment, expectedText) => {
  const {owner} = await renderRemoveAdsPage({payment});

  await pressButton(PURCHASE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(owner.account.adsRemoved).toBe(false);
});

it('prevents a second payment while an earlier one is pending', async () => {
  await renderRemoveAdsPage({ownedPurchase: 'pending'});

  expect(getButton(PURCHASE_LABEL)).toBeDisabled();
});

it.each([
  ['acknowledged', 'You’re ad-free'],
  ['none', 'Nothing to restore'],
])('restores ownedPurchase %s', async (ownedPurchase, expectedText) => {
  await renderRemoveAdsPage({ownedPurchase});

  await pressButton(RESTORE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the server’s reason for refusing a token', async () => {
  const message = 'Google Play didn’t confirm this purchase.';
  const {server} = await renderRemoveAdsPage();
  server.setFaults({'POST /purchases': {status: 422, message}});

  await pressButton(PURCHASE_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('disables buying and restoring while offline', async () => {
  const {device} = await renderRemoveAdsPage();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(
    screen.getByText('You can buy when you’re back online.'),
  ).toBeOnTheScreen();
  expect(getButton(PURCHASE_LABEL)).toBeDisabled();
  expect(getButton(RESTORE_LABEL)).toBeDisabled();
});

it('says that Google Play is unavailable', async () => {
  await renderRemoveAdsPage({playStore: 'unavailable'});

  expect(screen.getByText('Can’t reach Google Play')).toBeOnTheScreen();
});

it('loads the price on Retry', async () => {
  const {device} = await renderRemoveAdsPage({playStore: 'unavailable'});
  await act(() => device.setSwitches({playStore: 'available'}));

  await pressButton('Retry');

  expect(getButton(PURCHASE_LABEL)).toBeEnabled();
});

describe('a purchase that is paid while the server is down', () => {
  async function renderUnverifiedPurchase() {
    const app = await renderRemoveAdsPage();
    app.server.setFaults({'POST /purchases': 'unreachable'});
    await pressButton(PURCHASE_LABEL);
    return app;
  }

  it('says that the purchase is not lost', async () => {
    await renderUnverifiedPurchase();

    expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  });

  it('completes on the next launch', async () => {
    const {owner, restartApp, server} = await renderUnverifiedPurchase();
    server.setFaults({});

    await restartApp();

    expect(owner.account.adsRemoved).toBe(true);
  });
});
