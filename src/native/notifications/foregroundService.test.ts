import notifee from '@notifee/react-native';

import {createForegroundService} from './foregroundService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const unsubscribe = jest.fn();
const subscribe = jest.fn(() => unsubscribe);

it('starts with a foreground service notification', async () => {
  await createForegroundService(subscribe).start();

  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{android: {asForegroundService: true}}],
  ]);
});

it('subscribes once when it is started twice', async () => {
  const service = createForegroundService(subscribe);

  await Promise.all([service.start(), service.start()]);

  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('ends stopped when it is stopped while starting', async () => {
  const service = createForegroundService(subscribe);

  await Promise.all([service.start(), service.stop()]);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('starts after an earlier start failed', async () => {
  const service = createForegroundService(subscribe);
  jest
    .mocked(notifee.displayNotification)
    .mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(service.start()).rejects.toThrow('Start not allowed');

  await service.start();

  expect(subscribe).toHaveBeenCalledTimes(1);
});
