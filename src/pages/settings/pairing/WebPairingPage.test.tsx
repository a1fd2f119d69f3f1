import {act, screen} from '@testing-library/react-native';

import type {Scenario} from '../../../../dev/scenario';
import {pressButton} from '../../../../test/presses';
import {getButton} from '../../../../test/queries';
import {
  renderSetting,
  renderSettingsTab,
} from '../../../../test/renderSettings';
import {advanceTime, flushUpdates} from '../../../../test/timers';

const CODE_LIFETIME_MS = 5 * 60_000;
const SESSION_LIFETIME_MS = 12 * 3_600_000;
const FIREFOX = {browserName: 'Firefox', systemName: 'Windows'};
const PAIRED_SCENARIO = {owner: {webSessions: [FIREFOX]}};

function renderWebPairingPage(scenario?: Scenario) {
  return renderSetting(/^Web pairing/, scenario);
}

function queryCode() {
  return screen.queryByRole('img', {name: /^Pairing code/});
}

async function redeemCode({server, owner}) {
  await server
    .createApiClient()
    .post('/pair/redeem', {body: {code: owner.pairingCode.code}});
  await flushUpdates();
}

async function revokeBrowser() {
  await pressButton(/^Revoke /);
  await pressButton('Revoke access');
}

it.each([
  ['None', []],
  ['1 browser', [FIREFOX]],
  ['2 browsers', [FIREFOX, FIREFOX]],
])('shows "%s" in Settings', async (value, webSessions) => {
  await renderSettingsTab({owner: {webSessions}});

  expect(getButton(`Web pairing, ${value}`)).toBeOnTheScreen();
});

it('shows the code and the address to enter it at', async () => {
  const {owner} = await renderWebPairingPage();

  expect(queryCode()).toHaveTextContent(owner.pairingCode.code);
  expect(screen.getByText('sotto.example/pair')).toBeOnTheScreen();
});

it('counts down to the expiry', async () => {
  await renderWebPairingPage();

  await advanceTime(53_000);

  expect(screen.getByText('Expires in 4:07 · works once')).toBeOnTheScreen();
});

it('hides the code after 5 minutes', async () => {
  await renderWebPairingPage();

  await advanceTime(CODE_LIFETIME_MS);

  expect(screen.getByText('That code has expired')).toBeOnTheScreen();
  expect(queryCode()).not.toBeOnTheScreen();
});

it('replaces an expired code and restarts the countdown', async () => {
  const {owner} = await renderWebPairingPage();
  await advanceTime(CODE_LIFETIME_MS);

  await pressButton('New code');

  expect(await screen.findByText('5:00')).toBeOnTheScreen();
  expect(queryCode()).toHaveTextContent(owner.pairingCode.code);
});

it('lists a browser when it redeems the code', async () => {
  const app = await renderWebPairingPage();

  await redeemCode(app);

  expect(getButton(/^Revoke /)).toBeOnTheScreen();
});

it('hides the code when a browser redeems it', async () => {
  const app = await renderWebPairingPage();

  await redeemCode(app);

  expect(screen.getByText('Your code was used')).toBeOnTheScreen();
  expect(queryCode()).not.toBeOnTheScreen();
});

it('keeps a used code hidden after its browser is revoked', async () => {
  const app = await renderWebPairingPage();
  await redeemCode(app);

  await revokeBrowser();

  expect(screen.getByText('Your code was used')).toBeOnTheScreen();
});

it('offers a code for a second browser', async () => {
  const app = await renderWebPairingPage();
  await redeemCode(app);

  await pressButton('New code');

  expect(queryCode()).toHaveTextContent(app.owner.pairingCode.code);
});

it('revokes a browser after confirmation', async () => {
  await renderWebPairingPage(PAIRED_SCENARIO);

  await revokeBrowser();

  expect(screen.getByText('No browsers are paired')).toBeOnTheScreen();
});

it('keeps the next confirmation open when a slow revocation ends', async () => {
  const {server} = await renderWebPairingPage({
    owner: {webSessions: [FIREFOX, {...FIREFOX, browserName: 'Chrome'}]},
    faults: {'DELETE /pair/sessions/{id}': 'hang'},
  });
  await pressButton('Revoke Firefox on Windows');
  await pressButton('Revoke access');
  await pressButton('Cancel');
  await pressButton('Revoke Chrome on Windows');

  server.setFaults({});
  await flushUpdates();

  expect(getButton('Revoke access')).toBeEnabled();
});

it('keeps a browser listed when revoking it fails', async () => {
  const {server} = await renderWebPairingPage(PAIRED_SCENARIO);
  server.setFaults({'DELETE /pair/sessions/{id}': {status: 429}});

  await revokeBrowser();

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
  expect(
    screen.getByText('Firefox on Windows', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('removes a browser from the list when its session expires', async () => {
  await renderWebPairingPage(PAIRED_SCENARIO);

  jest.setSystemTime(Date.now() + SESSION_LIFETIME_MS);
  await advanceTime(30_000);

  expect(screen.getByText('No browsers are paired')).toBeOnTheScreen();
});

it('disables Revoke while offline', async () => {
  const {device} = await renderWebPairingPage(PAIRED_SCENARIO);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Revoke Firefox on Windows')).toBeDisabled();
});

it('requests the code again after a failure', async () => {
  const {server} = await renderWebPairingPage({
    faults: {'POST /pair/code': {status: 429}},
  });
  server.setFaults({});

  await pressButton('New code');

  expect(queryCode()).toBeOnTheScreen();
});

it('loads the list again after a failure', async () => {
  const {server} = await renderWebPairingPage({
    ...PAIRED_SCENARIO,
    faults: {'GET /pair/sessions': {status: 429}},
  });
  server.setFaults({});

  await pressButton('Retry');

  expect(await screen.findByText('Firefox on Windows')).toBeOnTheScreen();
});
