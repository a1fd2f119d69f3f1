import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

function getSwitch() {
  return screen.getByRole('switch', {name: 'Notifications'});
}

async function renderSettings(
  notificationPermission: Switches['notificationPermission'],
) {
  const app = await renderApp({switches: {notificationPermission}});
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  await flushUpdates();

  async function pressSwitch() {
    await app.user.press(getSwitch());
    await flushUpdates();
  }

  return {...app, pressSwitch};
}

it('stops notifying when it is switched off', async () => {
  const {server, owner, device, pressSwitch} = await renderSettings('granted');

  await pressSwitch();
  server.deliverMessage(owner, 'Fav movie?');
  await flushUpdates();

  expect(owner.account.notifyOn).toBe(false);
  expect(device.records).toMatchObject({
    notifications: [],
    isBackgroundFetchRunning: false,
    isForegroundServiceRunning: false,
  });
});

it('does not notify later of messages that arrived while it was off', async () => {
  const {server, owner, device, pressSwitch} = await renderSettings('granted');
  await pressSwitch();
  server.deliverMessage(owner, 'Fav movie?');

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(device.records.notifications).toEqual([]);
});

it('requests an undetermined permission when it is switched on', async () => {
  const {device, pressSwitch} = await renderSettings('undetermined');

  await pressSwitch();

  expect(device.switches.notificationPermission).toBe('granted');
  expect(getSwitch()).toBeChecked();
});

it('stays on and says why when saving fails', async () => {
  const {server, pressSwitch} = await renderSettings('granted');
  server.setFaults({'PATCH /account': {status: 429}});

  await pressSwitch();

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
  expect(getSwitch()).toBeChecked();
});

it('is disabled while offline', async () => {
  const {device} = await renderSettings('granted');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getSwitch()).toBeDisabled();
});

describe('with the permission denied', () => {
  it('shows off, with a hint', async () => {
    await renderSettings('denied');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/Allow them in system settings/)).toBeOnTheScreen();
  });

  it('opens system settings', async () => {
    const {user, device} = await renderSettings('denied');

    await user.press(
      screen.getByRole('button', {name: 'Open system settings'}),
    );

    expect(device.records.hasOpenedSystemSettings).toBe(true);
  });

  it('shows on after returning with the permission granted', async () => {
    const {device} = await renderSettings('denied');
    focusManager.setFocused(false);
    device.setSwitches({notificationPermission: 'granted'});

    focusManager.setFocused(true);
    await flushUpdates();

    expect(getSwitch()).toBeChecked();
  });
});
