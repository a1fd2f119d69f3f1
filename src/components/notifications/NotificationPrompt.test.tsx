import {screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

const TITLE = 'Know when a message lands';

function renderPrompt(switches: Partial<Switches> = {}) {
  return renderApp({
    switches: {notificationPermission: 'undetermined', ...switches},
  });
}

it('explains before the system asks', async () => {
  const {device} = await renderPrompt();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(device.switches.notificationPermission).toBe('undetermined');
});

it.each([
  {permissionPrompt: 'allow', isBackgroundFetchRunning: true},
  {permissionPrompt: 'deny', isBackgroundFetchRunning: false},
] as const)(
  'closes after the answer "$permissionPrompt"',
  async ({permissionPrompt, isBackgroundFetchRunning}) => {
    const {user, device} = await renderPrompt({permissionPrompt});

    await user.press(screen.getByRole('button', {name: 'Notify me'}));
    await flushUpdates();

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    expect(device.records).toMatchObject({isBackgroundFetchRunning});
  },
);

it('stays dismissed after a restart', async () => {
  const {user, restartApp} = await renderPrompt();
  await user.press(screen.getByRole('button', {name: 'Not now'}));

  await restartApp();

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('lets an Android owner decline instant notifications', async () => {
  const {user, device} = await renderPrompt({platform: 'android'});

  await user.press(screen.getByRole('switch', {name: 'Instant notifications'}));
  await user.press(screen.getByRole('button', {name: 'Notify me'}));
  await flushUpdates();

  expect(device.records).toMatchObject({
    isBackgroundFetchRunning: true,
    isForegroundServiceRunning: false,
  });
});

it('does not offer instant notifications on iOS', async () => {
  await renderPrompt({platform: 'ios'});

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
