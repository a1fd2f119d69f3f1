import notifee, {EventType} from '@notifee/react-native';

import {trackPresses} from './presses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {id: 'm1', data: {messageId: 'm1'}};
const INITIAL_NOTIFICATION = {
  notification: NOTIFICATION,
  pressAction: {id: 'default'},
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {notification: NOTIFICATION},
};
const {getInitialNotification, onBackgroundEvent, onForegroundEvent} =
  jest.mocked(notifee);

async function subscribeListener() {
  const listener = jest.fn();
  const subscribeToPresses = await trackPresses();
  subscribeToPresses(listener);
  return listener;
}

beforeEach(() => getInitialNotification.mockResolvedValue(null));

it.each([
  ['foreground', onForegroundEvent],
  ['background', onBackgroundEvent],
])('reports a press in the %s', async (_state, onEvent) => {
  const listener = await subscribeListener();

  onEvent.mock.lastCall?.[0](PRESS_EVENT);

  expect(listener.mock.calls).toEqual([['m1']]);
});

it('reports the press that launched the app', async () => {
  getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);

  const listener = await subscribeListener();

  expect(listener.mock.calls).toEqual([['m1']]);
});

it('reports a launching press once when it also arrives as an event', async () => {
  getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const listener = await subscribeListener();

  onForegroundEvent.mock.lastCall?.[0](PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the launching press for a later subscriber', async () => {
  getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const subscribeToPresses = await trackPresses();
  const unsubscribe = subscribeToPresses(jest.fn());
  unsubscribe();
  const laterListener = jest.fn();

  subscribeToPresses(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

it.each([
  [
    'a dismissal',
    {type: EventType.DISMISSED, detail: {notification: NOTIFICATION}},
  ],
  [
    'a press on a notification with no message',
    {type: EventType.PRESS, detail: {notification: {id: 'test'}}},
  ],
])('ignores %s', async (_name, event) => {
  const listener = await subscribeListener();

  onForegroundEvent.mock.lastCall?.[0](event);

  expect(listener).not.toHaveBeenCalled();
});
