import {screen, userEvent} from '@testing-library/react-native';

import {getButton} from './queries';
import {flushUpdates} from './timers';

/** Also completes the requests that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(getButton(name));
  await flushUpdates();
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name}));
  await flushUpdates();
}
