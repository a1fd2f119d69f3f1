import {screen} from '@testing-library/react-native';

import {themeColors} from '@sotto/lib/themes/colors';

import {openTab} from '../../../../test/presses';
import {findButton} from '../../../../test/queries';
import {renderSetting} from '../../../../test/renderSettings';

it('follows the system by default', async () => {
  await renderSetting(/^Appearance/);

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'System',
  );
});

it('applies the chosen theme at once', async () => {
  const {user} = await renderSetting(/^Appearance/);

  await user.press(screen.getByRole('radio', {name: 'Dark'}));

  expect(screen.getByRole('heading', {name: 'Appearance'})).toHaveStyle({
    color: themeColors.dark.text,
  });
});

it('keeps the chosen theme after a restart', async () => {
  const {restartApp, user} = await renderSetting(/^Appearance/);
  await user.press(screen.getByRole('radio', {name: 'Black'}));

  await restartApp();
  await openTab('Settings');

  expect(await findButton('Appearance, Black')).toBeOnTheScreen();
});
