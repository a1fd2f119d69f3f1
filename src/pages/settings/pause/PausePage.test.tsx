import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../../test/presses';
import {renderSetting} from '../../../../test/renderSettings';

const PAUSED = {owner: {pauseDuration: '6h'}} as const;

it.each([
  ['1 hour', /^Paused until (4:00.PM|16:00)$/],
  ['6 hours', /^Paused until (9:00.PM|21:00)$/],
  ['24 hours', /^Paused until tomorrow, (3:00.PM|15:00)$/],
  ['Until I resume', /^Paused until you resume$/],
])('shows the end time after choosing "%s"', async (name, expectedTitle) => {
  const {user} = await renderSetting(/^Pause/);

  await user.press(screen.getByRole('radio', {name}));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('checks the option of the active pause', async () => {
  await renderSetting(/^Pause/, PAUSED);

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    '6 hours',
  );
});

it('opens the link on Resume now', async () => {
  await renderSetting(/^Pause/, PAUSED);

  await pressButton('Resume now');

  expect(await screen.findByText('Your link is open')).toBeOnTheScreen();
});

it('checks no option after a failed request', async () => {
  const {user} = await renderSetting(/^Pause/, {
    faults: {'PUT /account/pause': {status: 429}},
  });

  await user.press(screen.getByRole('radio', {name: '1 hour'}));
  await screen.findByText('Try again later');

  expect(screen.queryByRole('radio', {checked: true})).not.toBeOnTheScreen();
});

it.each([
  ['radio', '1 hour'],
  ['button', 'Resume now'],
])('disables the %s "%s" while offline', async (role, name) => {
  const {device} = await renderSetting(/^Pause/, PAUSED);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByRole(role, {name})).toBeDisabled();
});
