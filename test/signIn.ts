import {screen, userEvent} from '@testing-library/react-native';

import {pressButton} from './presses';
import {findButton} from './queries';

/** Signs in, starting at Welcome. */
export async function signIn(email: string, password: string): Promise<void> {
  await userEvent.press(await findButton('Sign in'));
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}
