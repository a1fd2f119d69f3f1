import {Linking} from 'react-native';

import notifee, {AuthorizationStatus} from '@notifee/react-native';

import {createMemoryStore} from '@sotto/lib/storage/memoryStore';

import {mockPlatform} from '../../../test/mockPlatform';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const {AUTHORIZED, DENIED, NOT_DETERMINED} = AuthorizationStatus;

function createNotifierWithStatus(authorizationStatus = AUTHORIZED) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus});
  return createNotifier(createMemoryStore(), jest.fn());
}

it.each([
  ['ios', 18, NOT_DETERMINED, 'undetermined'],
  ['ios', 18, DENIED, 'denied'],
  ['ios', 18, AUTHORIZED, 'granted'],
  ['android', 32, DENIED, 'denied'],
  ['android', 33, DENIED, 'undetermined'],
  ['android', 33, AUTHORIZED, 'granted'],
])(
  'on %s %i maps status %i to "%s" before any request',
  async (os, version, status, expected) => {
    mockPlatform(os, version);

    await expect(
      createNotifierWithStatus(status).getPermission(),
    ).resolves.toBe(expected);
  },
);

it('is denied on Android 13 once a request was refused', async () => {
  mockPlatform('android', 33);

  await expect(
    createNotifierWithStatus(DENIED).requestPermission(),
  ).resolves.toBe('denied');
});

it('is denied while the message channel is blocked', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  await expect(createNotifierWithStatus().getPermission()).resolves.toBe(
    'denied',
  );
});

it('identifies a message by its id only', async () => {
  await createNotifierWithStatus().showNotification('m1');

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    id: 'm1',
    title: 'You have a new anonymous message',
    data: {messageId: 'm1'},
    android: expect.objectContaining({
      channelId: 'messages',
      pressAction: {id: 'default'},
    }),
    ios: {sound: 'default'},
  });
});

it('does not present a test notification as a message', async () => {
  await createNotifierWithStatus().showNotification(null);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Notifications are working', data: {}}),
  );
});

it.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('opens system settings on %s', async (os, expectedFunction) => {
  mockPlatform(os);

  await createNotifierWithStatus().openSystemSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
