import {Linking} from 'react-native';

import {screen} from '@testing-library/react-native';

import licenseNotices from '../../../../assets/data/licenses.json';
import {version} from '../../../../package.json';
import {pressButton} from '../../../../test/presses';
import {findButton} from '../../../../test/queries';
import {renderSetting} from '../../../../test/renderSettings';

it('shows the version', async () => {
  await renderSetting('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it.each([
  ['Rules', 'https://sotto.example/rules'],
  ['Privacy', 'https://sotto.example/privacy'],
  ['Child safety', 'https://sotto.example/child-safety'],
  ['Contact us', 'mailto:hello@sotto.example'],
  ['Source code', 'https://code.example/sotto'],
])('opens %s at %s', async (name, expectedUrl) => {
  await renderSetting('About');

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('shows the contact address when the phone has no mail app', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('No activity found'));
  await renderSetting('About');

  await pressButton('Contact us');

  expect(await screen.findByText(/hello@sotto\.example/)).toBeOnTheScreen();
});

it('shows the full text of a license', async () => {
  const {user} = await renderSetting('About');
  const mitNotice = licenseNotices.find(notice => notice.license === 'MIT');

  await pressButton('Licenses');
  await user.press(await findButton(mitNotice?.name));

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
