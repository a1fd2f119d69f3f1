import {screen} from '@testing-library/react-native';

import {EMAIL_CODE} from './dev/server/routes/auth';
import {closeApp, renderApp} from './test/renderApp';

const INBOX = {owner: {messages: [{text: 'Fav movie?'}]}};

it('opens an empty inbox after signing up and claiming a handle', async () => {
  const {user} = await renderApp({isSignedIn: false});

  await user.press(screen.getByRole('button', {name: 'Get my link'}));
  await user.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await user.paste(screen.getByLabelText('Password'), 'a long password');
  await user.press(screen.getByRole('checkbox'));
  await user.press(screen.getByRole('button', {name: 'Continue'}));
  await user.paste(await screen.findByLabelText('Code'), EMAIL_CODE);
  await user.paste(await screen.findByLabelText('Handle'), 'ada_l');
  await screen.findByText('It’s available');
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('lists a message that arrives while the inbox is open', async () => {
  const {server, owner} = await renderApp();

  server.deliverMessage(owner, 'Fav movie?');

  expect(
    await screen.findByRole('button', {name: /^Unread, Fav movie\?/}),
  ).toBeOnTheScreen();
});

it('delivers a reply to the sender', async () => {
  const {server, owner, user} = await renderApp();
  const {replyToken} = server.deliverMessage(owner, 'Fav movie?');

  await user.press(await screen.findByRole('button', {name: /Fav movie\?/}));
  await user.type(screen.getByLabelText('Your reply'), 'Dune');
  await user.press(screen.getByRole('button', {name: 'Send'}));
  await screen.findByText('Reply sent');

  expect(
    await server
      .createApiClient()
      .get('/r/{token}', {path: {token: replyToken}}),
  ).toEqual({message: 'Fav movie?', reply: 'Dune'});
});

it('copies a message from its options sheet', async () => {
  const {device, user} = await renderApp(INBOX);

  await user.longPress(screen.getByRole('button', {name: /Fav movie\?/}));
  await user.press(screen.getByRole('button', {name: 'Copy text'}));

  expect(device.records.copiedTexts).toEqual(['Fav movie?']);
});

it('lists the cached messages after a restart with no network', async () => {
  const {device, launchApp} = await renderApp(INBOX);
  await closeApp();
  device.setSwitches({network: 'offline'});

  await launchApp();

  expect(screen.getByRole('button', {name: /Fav movie\?/})).toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const {restartApp} = await renderApp();

  await restartApp();

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
});
