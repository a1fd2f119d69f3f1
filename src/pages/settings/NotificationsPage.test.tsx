import {act, screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderSetting} from '../../../test/renderSettings';
import {flushUpdates} from '../../../test/timers';

const TEST_LABEL = 'Send a test notification';

function renderNotificationsPage(switches: Partial<Switches> = {}) {
  return renderSetting('Notification options', {
    switches: {notificationPermission: 'granted', ...switches},
  });
}

function getInstantSwitch() {
  return screen.getByRole('switch', {name: 'Instant notifications'});
}

it('stops only the foreground service when instant notifications are switched off', async () => {
  const {device, user} = await renderNotificationsPage({platform: 'android'});

  await user.press(getInstantSwitch());
  await flushUpdates();

  expect(device.records).toMatchObject({
    isForegroundServiceRunning: false,
    isBackgroundFetchRunning: true,
  });
});

it('keeps instant notifications off after a restart', async () => {
  const {device, restartApp, user} = await renderNotificationsPage({
    platform: 'android',
  });
  await user.press(getInstantSwitch());

  await restartApp();

  expect(device.records.isForegroundServiceRunning).toBe(false);
});

it('explains the delay on iOS instead of offering instant notifications', async () => {
  await renderNotificationsPage({platform: 'ios'});

  expect(screen.getByText('iPhone can deliver them late')).toBeOnTheScreen();
  expect(screen.queryByText('Instant notifications')).not.toBeOnTheScreen();
});

describe('Send a test notification', () => {
  it('shows a notification with no message', async () => {
    const {device} = await renderNotificationsPage();

    await pressButton(TEST_LABEL);

    expect(await screen.findByText('Test notification sent')).toBeOnTheScreen();
    expect(device.records.notifications).toEqual([{messageId: null}]);
  });

  it('shows an error when the push fails', async () => {
    await renderNotificationsPage({push: 'fail'});

    await pressButton(TEST_LABEL);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('leaves the rest of the screen usable while the push hangs', async () => {
    await renderNotificationsPage({push: 'hang'});

    await pressButton(TEST_LABEL);

    expect(getButton(TEST_LABEL)).toBeBusy();
    expect(screen.getByRole('switch', {name: 'Notifications'})).toBeEnabled();
  });

  it('is disabled while notifications are off', async () => {
    const {user} = await renderNotificationsPage();

    await user.press(screen.getByRole('switch', {name: 'Notifications'}));
    await flushUpdates();

    expect(getButton(TEST_LABEL)).toBeDisabled();
  });

  it('is disabled while offline', async () => {
    const {device} = await renderNotificationsPage();

    await act(() => device.setSwitches({network: 'offline'}));

    expect(getButton(TEST_LABEL)).toBeDisabled();
  });
});
