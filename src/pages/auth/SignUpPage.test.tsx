import {Linking} from 'react-native';

import {fireEvent, screen} from '@testing-library/react-native';

import {EMAIL_CODE} from '../../../dev/server/routes/auth';
import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

async function renderFilledForm({
  email = 'new@example.com',
  password = 'long enough',
  faults = {},
} = {}) {
  const app = await renderApp({isSignedIn: false, faults});
  await pressButton('Get my link');
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.user.paste(screen.getByLabelText('Password'), password);
  return app;
}

async function renderSubmittedForm(options) {
  const app = await renderFilledForm(options);
  await app.user.press(screen.getByRole('checkbox'));
  await pressButton('Continue');
  return app;
}

it('requires accepting the rules', async () => {
  const {server} = await renderFilledForm();

  await pressButton('Continue');

  expect(screen.getByText('Confirm this to continue.')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/code')).toEqual([]);
});

it('links to the rules', async () => {
  await renderFilledForm();

  await pressButton('Read the rules');

  expect(Linking.openURL).toHaveBeenCalledWith('https://sotto.example/rules');
});

it.each([
  [{email: 'sam@example'}, 'That doesn’t look like an email address.'],
  [{password: 'short'}, 'Use 8 to 128 characters.'],
  [{faults: {'POST /auth/code': {status: 429}}}, 'Try again later'],
])('explains the refusal of %j', async (options, expectedMessage) => {
  await renderSubmittedForm(options);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['is pending', {'POST /auth/code': 'hang'}],
  ['has succeeded', {}],
])('ignores a second tap when the request %s', async (_state, faults) => {
  const {server, user} = await renderFilledForm({faults});
  await user.press(screen.getByRole('checkbox'));
  const button = getButton('Continue');

  await fireEvent.press(button);
  await fireEvent.press(button);
  await flushUpdates();

  expect(server.listRequests('POST /auth/code')).toHaveLength(1);
});

it('says when no app can open the rules', async () => {
  await renderFilledForm();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Read the rules');

  expect(screen.getByText(/^No app on this phone can open/)).toBeOnTheScreen();
});

it('opens Claim handle after a code that is pasted with spaces', async () => {
  const {user} = await renderSubmittedForm();

  await user.paste(
    await screen.findByLabelText('Code'),
    [...EMAIL_CODE].join(' '),
  );

  expect(await screen.findByText('Pick your handle')).toBeOnTheScreen();
});

it('says that a code is wrong', async () => {
  const {user} = await renderSubmittedForm();

  await user.paste(await screen.findByLabelText('Code'), '000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('shows a refusal under the code that was refused', async () => {
  const {server, user} = await renderSubmittedForm({
    faults: {'POST /auth/signup': 'hang'},
  });
  await user.paste(screen.getByLabelText('Code'), '000000');
  await flushUpdates();
  await user.paste(screen.getByLabelText('Code'), EMAIL_CODE);

  server.setFaults({});
  await screen.findByText('That code is wrong or has expired.');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
});

it('starts a new code when typing follows a refusal', async () => {
  const {user} = await renderSubmittedForm();
  await user.paste(await screen.findByLabelText('Code'), '000000');
  await flushUpdates();

  await user.type(screen.getByLabelText('Code'), '48');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('48');
});

it('mails a new code on request', async () => {
  const {server} = await renderSubmittedForm();

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/code')).toHaveLength(2);
});

it('offers sign-in to an address that has an account', async () => {
  const {user} = await renderSubmittedForm({email: 'sam@example.com'});
  await user.paste(await screen.findByLabelText('Code'), EMAIL_CODE);
  await flushUpdates();

  await pressButton('Sign in instead');

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});
