import {act, screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

async function renderPage(switches: Partial<Switches> = {}) {
  const app = await renderApp({
    switches: {notificationPermission: 'granted', ...switches},
  });
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  await app.user.press(
    screen.getByRole('button', {name: 'Notification options'}),
  );
  await flushUpdates();
  return app;
}

function getTestButton() {
  return screen.getByRole('button', {name: 'Send a test notification'});
}

function getInstantSwitch() {
  return screen.getByRole('switch', {name: 'Instant notifications'});
}

it('stops only the foreground service when instant notifications are switched off', async () => {
  const {user, device} = await renderPage({platform: 'android'});

  await user.press(getInstantSwitch());
  await flushUpdates();

  expect(device.records).toMatchObject({
    isForegroundServiceRunning: false,
    isBackgroundFetchRunning: true,
  });
});

it('keeps instant notifications off after a restart', async () => {
  const {user, device, restartApp} = await renderPage({platform: 'android'});
  await user.press(getInstantSwitch());

  await restartApp();

  expect(device.records.isForegroundServiceRunning).toBe(false);
});

it('explains the delay on iOS instead of offering instant notifications', async () => {
  await renderPage({platform: 'ios'});

  expect(screen.getByText('They can be late on iPhone')).toBeOnTheScreen();
  expect(screen.queryByText('Instant notifications')).not.toBeOnTheScreen();
});

describe('Send a test notification', () => {
  it('shows a notification with no message', async () => {
    const {user, device} = await renderPage();

    await user.press(getTestButton());

    expect(await screen.findByText('Test notification sent')).toBeOnTheScreen();
    expect(device.records.notifications).toEqual([{messageId: null}]);
  });

  it('shows an error when the push fails', async () => {
    const {user} = await renderPage({push: 'fail'});

    await user.press(getTestButton());

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('leaves the rest of the screen usable while the push hangs', async () => {
    const {user} = await renderPage({push: 'hang'});

    await user.press(getTestButton());
    await flushUpdates();

    expect(getTestButton()).toBeBusy();
    expect(screen.getByRole('switch', {name: 'Notifications'})).toBeEnabled();
  });

  it('is disabled while notifications are off', async () => {
    const {user} = await renderPage();

    await user.press(screen.getByRole('switch', {name: 'Notifications'}));
    await flushUpdates();

    expect(getTestButton()).toBeDisabled();
  });

  it('is disabled while offline', async () => {
    const {device} = await renderPage();

    await act(() => device.setSwitches({network: 'offline'}));

    expect(getTestButton()).toBeDisabled();
  });
});
