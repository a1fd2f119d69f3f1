import {act, screen} from '@testing-library/react-native';

import {renderApp} from '../../../../test/renderApp';
import {flushUpdates} from '../../../../test/timers';

const PURCHASE_LABEL = 'Remove ads for $2.99';
const RESTORE_LABEL = 'Restore purchase';

function getButton(name) {
  return screen.getByRole('button', {name});
}

async function openRemoveAds(switches) {
  const app = await renderApp({switches: {platform: 'android', ...switches}});

  async function pressButton(name) {
    await app.user.press(getButton(name));
    await flushUpdates();
  }

  await pressButton('Remove ads');
  return {...app, pressButton};
}

it.each([
  [false, 'Remove ads, $2.99'],
  [true, 'Remove ads, Purchased'],
])('labels the Settings row for adsRemoved %s', async (adsRemoved, name) => {
  const {user} = await renderApp({
    owner: {adsRemoved},
    switches: {platform: 'android'},
  });

  await user.press(screen.getByRole('tab', {name: 'Settings'}));

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

it('has no Settings row on iOS', async () => {
  const {user} = await renderApp({switches: {platform: 'ios'}});

  await user.press(screen.getByRole('tab', {name: 'Settings'}));

  expect(screen.queryByText('Remove ads')).not.toBeOnTheScreen();
});

it('says that it is one payment and that reward videos go too', async () => {
  await openRemoveAds();

  expect(screen.getByText('One payment. No subscription.')).toBeOnTheScreen();
  expect(screen.getByText('Reward videos go too')).toBeOnTheScreen();
});

it('removes the banner after a purchase', async () => {
  const {pressButton} = await openRemoveAds();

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
  const {owner, pressButton} = await openRemoveAds({payment});

  await pressButton(PURCHASE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(owner.account.adsRemoved).toBe(false);
});

it('prevents a second payment while an earlier one is pending', async () => {
  await openRemoveAds({ownedPurchase: 'pending'});

  expect(getButton(PURCHASE_LABEL)).toBeDisabled();
});

it.each([
  ['acknowledged', 'You’re ad-free'],
  ['none', 'Nothing to restore'],
])('restores ownedPurchase %s', async (ownedPurchase, expectedText) => {
  const {pressButton} = await openRemoveAds({ownedPurchase});

  await pressButton(RESTORE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the server’s reason for refusing a token', async () => {
  const message = 'Google Play didn’t confirm this purchase.';
  const {server, pressButton} = await openRemoveAds();
  server.setFaults({'POST /purchases': {status: 422, message}});

  await pressButton(PURCHASE_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('disables buying and restoring while offline', async () => {
  const {device} = await openRemoveAds();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByText('Go online to buy or restore.')).toBeOnTheScreen();
  expect(getButton(PURCHASE_LABEL)).toBeDisabled();
  expect(getButton(RESTORE_LABEL)).toBeDisabled();
});

it('says that Google Play is unavailable', async () => {
  await openRemoveAds({playStore: 'unavailable'});

  expect(screen.getByText('Can’t reach Google Play')).toBeOnTheScreen();
});

it('loads the price on Retry', async () => {
  const {device, pressButton} = await openRemoveAds({playStore: 'unavailable'});
  await act(() => device.setSwitches({playStore: 'available'}));

  await pressButton('Retry');

  expect(getButton(PURCHASE_LABEL)).toBeEnabled();
});

describe('a purchase that is paid while the server is down', () => {
  async function purchaseDuringOutage() {
    const app = await openRemoveAds();
    app.server.setFaults({'POST /purchases': 'unreachable'});
    await app.pressButton(PURCHASE_LABEL);
    return app;
  }

  it('is reported as safe', async () => {
    await purchaseDuringOutage();

    expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  });

  it('completes on the next launch', async () => {
    const {server, owner, restartApp} = await purchaseDuringOutage();
    server.setFaults({});

    await restartApp();

    expect(owner.account.adsRemoved).toBe(true);
  });
});
