import {screen} from '@testing-library/react-native';

import type {Switches} from '../../../dev/fakes/switches';
import {pressButton} from '../../../test/presses';
import {renderApp} from '../../../test/renderApp';

const CARD_LABEL = 'Turn on notifications';

async function renderPromptSheet(switches: Partial<Switches> = {}) {
  const app = await renderApp({
    switches: {notificationPermission: 'undetermined', ...switches},
  });
  await pressButton(CARD_LABEL);
  return app;
}

it('shows its explanation before it requests the permission', async () => {
  const {device} = await renderPromptSheet();

  expect(screen.getByText(/never shows what they say/)).toBeOnTheScreen();
  expect(device.switches.notificationPermission).toBe('undetermined');
});

it.each(['allow', 'deny'] as const)(
  'closes its sheet and its card after the answer "%s"',
  async permissionPrompt => {
    await renderPromptSheet({permissionPrompt});

    await pressButton('Notify me');

    expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
    expect(screen.queryByText(CARD_LABEL)).not.toBeOnTheScreen();
  },
);

it.each([
  {permissionPrompt: 'allow', expected: true},
  {permissionPrompt: 'deny', expected: false},
] as const)(
  'sets isBackgroundFetchRunning to $expected after the answer "$permissionPrompt"',
  async ({permissionPrompt, expected}) => {
    const {device} = await renderPromptSheet({permissionPrompt});

    await pressButton('Notify me');

    expect(device.records.isBackgroundFetchRunning).toBe(expected);
  },
);

it('stays dismissed after a restart', async () => {
  const {restartApp} = await renderApp({
    switches: {notificationPermission: 'undetermined'},
  });
  await pressButton('Not now');

  await restartApp();

  expect(screen.queryByText(CARD_LABEL)).not.toBeOnTheScreen();
});

it('lets an Android owner decline instant notifications', async () => {
  const {device, user} = await renderPromptSheet({platform: 'android'});

  await user.press(screen.getByRole('switch', {name: 'Instant notifications'}));
  await pressButton('Notify me');

  expect(device.records).toMatchObject({
    isBackgroundFetchRunning: true,
    isForegroundServiceRunning: false,
  });
});

it('does not offer instant notifications on iOS', async () => {
  await renderPromptSheet({platform: 'ios'});

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
