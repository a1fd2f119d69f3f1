import {act, screen} from '@testing-library/react-native';

import type {Scenario} from '../../../../dev/scenario';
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

function renderPairing(scenario?: Scenario) {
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

async function revokeBrowser(user) {
  await user.press(getButton(/^Revoke /));
  await user.press(getButton('Revoke access'));
  await flushUpdates();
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
  const {owner} = await renderPairing();

  expect(queryCode()).toHaveTextContent(owner.pairingCode.code);
  expect(screen.getByText('sotto.example/pair')).toBeOnTheScreen();
});

it('counts down to the expiry', async () => {
  await renderPairing();

  await advanceTime(53_000);

  expect(screen.getByText('Expires in 4:07 · works once')).toBeOnTheScreen();
});

it('hides the code after 5 minutes', async () => {
  await renderPairing();

  await advanceTime(CODE_LIFETIME_MS);

  expect(screen.getByText('That code has expired')).toBeOnTheScreen();
  expect(queryCode()).toBeNull();
});

it('replaces an expired code and restarts the countdown', async () => {
  const {owner, user} = await renderPairing();
  await advanceTime(CODE_LIFETIME_MS);

  await user.press(getButton('New code'));

  expect(await screen.findByText('5:00')).toBeOnTheScreen();
  expect(queryCode()).toHaveTextContent(owner.pairingCode.code);
});

it('lists a browser when it redeems the code', async () => {
  const app = await renderPairing();

  await redeemCode(app);

  expect(getButton(/^Revoke /)).toBeOnTheScreen();
  expect(screen.getByText('Your code was used')).toBeOnTheScreen();
});

it('keeps a used code hidden after its browser is revoked', async () => {
  const app = await renderPairing();
  await redeemCode(app);

  await revokeBrowser(app.user);

  expect(queryCode()).toBeNull();
});

it('offers a code for a second browser', async () => {
  const app = await renderPairing();
  await redeemCode(app);

  await app.user.press(getButton('New code'));
  await flushUpdates();

  expect(queryCode()).toHaveTextContent(app.owner.pairingCode.code);
});

it('revokes a browser after confirmation', async () => {
  const {user} = await renderPairing(PAIRED_SCENARIO);

  await revokeBrowser(user);

  expect(screen.getByText('No browsers are paired')).toBeOnTheScreen();
});

it('keeps a browser listed when revoking it fails', async () => {
  const {server, user} = await renderPairing(PAIRED_SCENARIO);
  server.setFaults({'DELETE /pair/sessions/{id}': {status: 429}});

  await revokeBrowser(user);

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
  expect(
    screen.getByText('Firefox on Windows', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('removes a browser from the list when its session expires', async () => {
  await renderPairing(PAIRED_SCENARIO);

  jest.setSystemTime(Date.now() + SESSION_LIFETIME_MS);
  await advanceTime(30_000);

  expect(screen.getByText('No browsers are paired')).toBeOnTheScreen();
});

it('disables Revoke while offline', async () => {
  const {device} = await renderPairing(PAIRED_SCENARIO);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Revoke Firefox on Windows')).toBeDisabled();
});

it('requests the code again after a failure', async () => {
  const {server, user} = await renderPairing({
    faults: {'POST /pair/code': {status: 429}},
  });
  server.setFaults({});

  await user.press(getButton('New code'));
  await flushUpdates();

  expect(queryCode()).toBeOnTheScreen();
});

it('loads the list again after a failure', async () => {
  const {server, user} = await renderPairing({
    ...PAIRED_SCENARIO,
    faults: {'GET /pair/sessions': {status: 429}},
  });
  server.setFaults({});

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Firefox on Windows')).toBeOnTheScreen();
});
