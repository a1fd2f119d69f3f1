import {focusManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {pressButton} from '../../../test/presses';
import {renderSettingsTab} from '../../../test/renderSettings';
import {flushUpdates} from '../../../test/timers';

function getSwitch() {
  return screen.getByRole('switch', {name: 'Notifications'});
}

async function pressSwitch() {
  await userEvent.press(getSwitch());
  await flushUpdates();
}

function renderNotificationsRow(
  notificationPermission: Switches['notificationPermission'],
) {
  return renderSettingsTab({switches: {notificationPermission}});
}

it('stops notifying when it is switched off', async () => {
  const {device, owner, server} = await renderNotificationsRow('granted');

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
  const {device, owner, server} = await renderNotificationsRow('granted');
  await pressSwitch();
  server.deliverMessage(owner, 'Fav movie?');

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(device.records.notifications).toEqual([]);
});

it('requests an undetermined permission when it is switched on', async () => {
  const {device} = await renderNotificationsRow('undetermined');

  await pressSwitch();

  expect(device.switches.notificationPermission).toBe('granted');
  expect(getSwitch()).toBeChecked();
});

it('stays on and says why when saving fails', async () => {
  const {server} = await renderNotificationsRow('granted');
  server.setFaults({'PATCH /account': {status: 429}});

  await pressSwitch();

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
  expect(getSwitch()).toBeChecked();
});

it('is disabled while offline', async () => {
  const {device} = await renderNotificationsRow('granted');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getSwitch()).toBeDisabled();
});

describe('with the permission denied', () => {
  it('shows off, with a hint', async () => {
    await renderNotificationsRow('denied');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/Allow them in system settings/)).toBeOnTheScreen();
  });

  it('opens system settings', async () => {
    const {device} = await renderNotificationsRow('denied');

    await pressButton('Open system settings');

    expect(device.records.hasOpenedSystemSettings).toBe(true);
  });

  it('shows on after returning with the permission granted', async () => {
    const {device} = await renderNotificationsRow('denied');
    focusManager.setFocused(false);
    device.setSwitches({notificationPermission: 'granted'});

    focusManager.setFocused(true);
    await flushUpdates();

    expect(getSwitch()).toBeChecked();
  });
});
