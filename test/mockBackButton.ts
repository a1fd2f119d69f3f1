import {BackHandler} from 'react-native';

import {act} from '@testing-library/react-native';

import {mockPlatform} from './mockPlatform';
import {flushUpdates} from './timers';

/** Returns a function that presses Android's Back button, which calls the newest listener first. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<() => boolean>();
  mockPlatform('android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });

  return async () => {
    await act(() => [...listeners].reverse().some(listener => listener()));
    await flushUpdates();
  };
}
