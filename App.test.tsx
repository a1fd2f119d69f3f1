import {screen} from '@testing-library/react-native';

import {EMAIL_CODE} from './dev/server/routes/auth';
import {pressButton} from './test/presses';
import {findButton, getButton} from './test/queries';
import {closeApp, renderApp} from './test/renderApp';

it('opens an empty inbox after signing up and claiming a handle', async () => {
  const {user} = await renderApp({isSignedIn: false});

  await pressButton('Get my link');
  await user.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await user.paste(screen.getByLabelText('Password'), 'a long password');
  await user.press(screen.getByRole('checkbox'));
  await pressButton('Continue');
  await user.paste(await screen.findByLabelText('Code'), EMAIL_CODE);
  await user.paste(await screen.findByLabelText('Handle'), 'ada_l');
  await screen.findByText('It’s available');
  await pressButton('Save');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('lists a message that arrives while the inbox is open', async () => {
  const {owner, server} = await renderApp();

  server.deliverMessage(owner, 'Fav movie?');

  expect(await findButton(/^Unread, Fav movie\?/)).toBeOnTheScreen();
});

it('delivers a reply to the sender', async () => {
  const {owner, server, user} = await renderApp();
  const {replyToken} = server.deliverMessage(owner, 'Fav movie?');

  await user.press(await findButton(/Fav movie\?/));
  await user.type(screen.getByLabelText('Your reply'), 'Dune');
  await pressButton('Send');
  await screen.findByText('Reply sent');

  expect(
    await server
      .createApiClient()
      .get('/r/{token}', {path: {token: replyToken}}),
  ).toEqual({message: 'Fav movie?', reply: 'Dune'});
});

it('lists the cached messages after a restart with no network', async () => {
  const {device, launchApp} = await renderApp({
    owner: {messages: [{text: 'Fav movie?'}]},
  });
  await closeApp();
  device.setSwitches({network: 'offline'});

  await launchApp();

  expect(getButton(/Fav movie\?/)).toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const {restartApp} = await renderApp();

  await restartApp();

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
});
