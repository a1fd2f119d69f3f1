import {act, screen} from '@testing-library/react-native';

import {renderSetting} from '../../../test/renderSettings';
import {flushUpdates} from '../../../test/timers';

async function renderDeleteAccount(confirmation: string) {
  const app = await renderSetting('Delete account');
  await app.user.paste(
    screen.getByLabelText('Type DELETE to confirm'),
    confirmation,
  );
  return app;
}

function getDeleteButton() {
  return screen.getByRole('button', {name: 'Delete my account'});
}

it.each(['', 'DELET', 'DELETE IT'])(
  'refuses the confirmation "%s"',
  async confirmation => {
    await renderDeleteAccount(confirmation);

    expect(getDeleteButton()).toBeDisabled();
  },
);

it.each(['DELETE', 'DELETE ', 'delete'])(
  'accepts the confirmation "%s"',
  async confirmation => {
    await renderDeleteAccount(confirmation);

    expect(getDeleteButton()).toBeEnabled();
  },
);

it('deletes the account and returns to Welcome', async () => {
  const {server, services, user} = await renderDeleteAccount('DELETE');

  await user.press(getDeleteButton());
  await flushUpdates();

  expect(server.database.owners).toEqual([]);
  expect(services.tokenStore.getToken()).toBeNull();
  expect(screen.getByRole('button', {name: 'Get my link'})).toBeOnTheScreen();
});

it('stays signed in when the server fails', async () => {
  const {server, services, user} = await renderDeleteAccount('DELETE');
  server.setFaults({'DELETE /account': {status: 500}});

  await user.press(getDeleteButton());

  expect(await screen.findByText(/We can’t reach Sotto/)).toBeOnTheScreen();
  expect(services.tokenStore.getToken()).not.toBeNull();
});

it('disables deletion while offline', async () => {
  const {device} = await renderDeleteAccount('DELETE');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getDeleteButton()).toBeDisabled();
});
