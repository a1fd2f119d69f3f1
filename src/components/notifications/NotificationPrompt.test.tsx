import {screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

const CARD_LABEL = 'Turn on notifications';

async function openPromptSheet(switches: Partial<Switches> = {}) {
  const app = await renderApp({
    switches: {notificationPermission: 'undetermined', ...switches},
  });
  await app.user.press(screen.getByRole('button', {name: CARD_LABEL}));
  return app;
}

it('explains before the system asks', async () => {
  const {device} = await openPromptSheet();

  expect(screen.getByText(/never shows what they say/)).toBeOnTheScreen();
  expect(device.switches.notificationPermission).toBe('undetermined');
});

it.each([
  {permissionPrompt: 'allow', isBackgroundFetchRunning: true},
  {permissionPrompt: 'deny', isBackgroundFetchRunning: false},
] as const)(
  'closes after the answer "$permissionPrompt"',
  async ({permissionPrompt, isBackgroundFetchRunning}) => {
    const {user, device} = await openPromptSheet({permissionPrompt});

    await user.press(screen.getByRole('button', {name: 'Notify me'}));
    await flushUpdates();

    expect(screen.queryByText(CARD_LABEL)).not.toBeOnTheScreen();
    expect(device.records).toMatchObject({isBackgroundFetchRunning});
  },
);

it('stays dismissed after a restart', async () => {
  const {user, restartApp} = await renderApp({
    switches: {notificationPermission: 'undetermined'},
  });
  await user.press(screen.getByRole('button', {name: 'Not now'}));

  await restartApp();

  expect(screen.queryByText(CARD_LABEL)).not.toBeOnTheScreen();
});

it('lets an Android owner decline instant notifications', async () => {
  const {user, device} = await openPromptSheet({platform: 'android'});

  await user.press(screen.getByRole('switch', {name: 'Instant notifications'}));
  await user.press(screen.getByRole('button', {name: 'Notify me'}));
  await flushUpdates();

  expect(device.records).toMatchObject({
    isBackgroundFetchRunning: true,
    isForegroundServiceRunning: false,
  });
});

it('does not offer instant notifications on iOS', async () => {
  await openPromptSheet({platform: 'ios'});

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
