import {screen} from '@testing-library/react-native';

import {EMAIL_CODE} from '../../../dev/server/routes/auth';
import {pressButton} from '../../../test/presses';
import {renderApp} from '../../../test/renderApp';
import {signIn} from '../../../test/signIn';

it('opens the Inbox', async () => {
  const {owner} = await renderApp({isSignedIn: false});

  await signIn(owner.account.email, owner.password);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('keeps the typed address after a wrong password', async () => {
  const {owner} = await renderApp({isSignedIn: false});

  await signIn(owner.account.email, 'wrong password');

  expect(await screen.findByText(/^Wrong .* or password/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    owner.account.email,
  );
});

it('resets a forgotten password with a mailed code', async () => {
  const {owner, user} = await renderApp({isSignedIn: false});
  await signIn(owner.account.email, 'wrong password');
  await pressButton('Forgot your password?');
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await pressButton('Send code');

  await user.paste(await screen.findByLabelText('Code'), EMAIL_CODE);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(owner.password).toBe('a new password');
});
