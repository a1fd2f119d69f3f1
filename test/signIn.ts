import {screen, type userEvent} from '@testing-library/react-native';

import {getButton} from './queries';
import {flushUpdates} from './timers';

/** Signs in, starting at Welcome. */
export async function signIn(
  user: ReturnType<typeof userEvent.setup>,
  email: string,
  password: string,
): Promise<void> {
  await user.press(await screen.findByRole('button', {name: 'Sign in'}));
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(getButton('Sign in'));
  await flushUpdates();
}
