import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderSetting} from '../../../test/renderSettings';

async function renderDeleteAccountPage(confirmation: string) {
  const app = await renderSetting('Delete account');
  await app.user.paste(
    screen.getByLabelText('Type DELETE to confirm'),
    confirmation,
  );
  return app;
}

it.each(['', 'DELET', 'DELETE IT'])(
  'refuses the confirmation "%s"',
  async confirmation => {
    await renderDeleteAccountPage(confirmation);

    expect(getButton('Delete my account')).toBeDisabled();
  },
);

it.each(['DELETE', 'DELETE ', 'delete'])(
  'accepts the confirmation "%s"',
  async confirmation => {
    await renderDeleteAccountPage(confirmation);

    expect(getButton('Delete my account')).toBeEnabled();
  },
);

it('deletes the account', async () => {
  const {server} = await renderDeleteAccountPage('DELETE');

  await pressButton('Delete my account');

  expect(server.database.owners).toEqual([]);
});

it('signs out after the deletion', async () => {
  const {services} = await renderDeleteAccountPage('DELETE');

  await pressButton('Delete my account');

  expect(services.tokenStore.getToken()).toBeNull();
  expect(getButton('Get my link')).toBeOnTheScreen();
});

it('stays signed in when the server fails', async () => {
  const {server, services} = await renderDeleteAccountPage('DELETE');
  server.setFaults({'DELETE /account': {status: 500}});

  await pressButton('Delete my account');

  expect(await screen.findByText(/We can’t reach Sotto/)).toBeOnTheScreen();
  expect(services.tokenStore.getToken()).not.toBeNull();
});

it('disables deletion while offline', async () => {
  const {device} = await renderDeleteAccountPage('DELETE');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Delete my account')).toBeDisabled();
});
