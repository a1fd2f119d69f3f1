import {screen} from '@testing-library/react-native';

import {EMAIL_CODE} from '../../../dev/server/routes/auth';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {signIn} from '../../../test/signIn';

it('opens the Inbox', async () => {
  const {user, owner} = await renderApp({isSignedIn: false});

  await signIn(user, owner.account.email, owner.password);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('keeps the typed address after a wrong password', async () => {
  const {user, owner} = await renderApp({isSignedIn: false});

  await signIn(user, owner.account.email, 'wrong password');

  expect(await screen.findByText(/^Wrong .* or password/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    owner.account.email,
  );
});

it('resets a forgotten password with a mailed code', async () => {
  const {user, owner} = await renderApp({isSignedIn: false});
  await signIn(user, owner.account.email, 'wrong password');
  await user.press(getButton('Forgot your password?'));
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await user.press(getButton('Send code'));

  await user.paste(await screen.findByLabelText('Code'), EMAIL_CODE);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(owner.password).toBe('a new password');
});
