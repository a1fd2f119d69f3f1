import {screen} from '@testing-library/react-native';

import {getButton} from '../../../test/queries';
import {closeApp, renderApp} from '../../../test/renderApp';
import {signIn} from '../../../test/signIn';
import {flushUpdates} from '../../../test/timers';

const SCENARIO = {
  owner: {messages: [{text: 'Fav movie?'}]},
  otherOwners: [
    {email: 'other@example.com', handle: 'other', password: 'other password'},
  ],
};

it('returns to Welcome on a 401', async () => {
  await renderApp({faults: {'GET /messages': {status: 401}}});

  expect(getButton('Get my link')).toBeOnTheScreen();
});

it('shows the cached inbox on a cold start while the server hangs', async () => {
  const {restartApp, server} = await renderApp(SCENARIO);
  server.setFaults({'*': 'hang'});

  await restartApp();

  expect(screen.getByText('Fav movie?')).toBeOnTheScreen();
});

it('keeps the cache across two offline starts', async () => {
  const {restartApp, server} = await renderApp(SCENARIO);
  server.setFaults({'*': 'unreachable'});

  await restartApp();
  await restartApp();

  expect(screen.getByText('Fav movie?')).toBeOnTheScreen();
});

it('leaves no token or cache when the session ends', async () => {
  const {owner, server, services} = await renderApp(SCENARIO);

  server.endSessions(owner, 'password_reset');
  await flushUpdates();
  await closeApp();

  expect(services.tokenStore.getToken()).toBeNull();
  expect(services.accountStore.getItem('queryCache')).toBeNull();
});

it('never shows one account’s messages to the next', async () => {
  const {owner, server} = await renderApp(SCENARIO);
  server.endSessions(owner, 'signed_out');
  server.setFaults({'GET /messages': 'hang'});

  await signIn('other@example.com', 'other password');

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
  expect(screen.queryByText('Fav movie?')).not.toBeOnTheScreen();
});
