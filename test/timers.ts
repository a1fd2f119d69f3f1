import {act} from '@testing-library/react-native';

/** The longest chain of requests in which each starts after the previous result has rendered. */
const MAX_REQUEST_DEPTH = 5;

/** Completes the pending requests and events, and renders their results. */
export async function flushUpdates(): Promise<void> {
  for (let depth = 0; depth < MAX_REQUEST_DEPTH; depth += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Moves the clock of both the app and the in-memory server. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
