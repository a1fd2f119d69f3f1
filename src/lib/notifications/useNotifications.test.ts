import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {closeApp, prepareApp, renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

const GRANTED = {switches: {notificationPermission: 'granted'}} as const;

async function renderNotifiedApp() {
  const app = await renderApp(GRANTED);
  const message = app.server.deliverMessage(app.owner, 'Fav movie?');
  await flushUpdates();
  return {...app, message};
}

it('notifies of a new message', async () => {
  const {device, message} = await renderNotifiedApp();

  expect(device.records.notifications).toEqual([{messageId: message.id}]);
});

it('does not notify of a message again after a restart', async () => {
  const {device, restartApp} = await renderNotifiedApp();

  await restartApp();

  expect(device.records.notifications).toHaveLength(1);
});

it('notifies at launch of a message that arrived while the app was closed', async () => {
  const {device, launchApp, owner, server} = await renderApp(GRANTED);
  await closeApp();
  const message = server.deliverMessage(owner, 'Fav movie?');

  await launchApp();

  expect(device.records.notifications).toEqual([{messageId: message.id}]);
});

it('opens the message whose notification launched the app', async () => {
  const {device, launchApp} = prepareApp({
    ...GRANTED,
    owner: {messages: [{id: 'm1', text: 'Fav movie?'}]},
  });
  device.pressNotification('m1');

  await launchApp();

  expect(await screen.findByLabelText('Your reply')).toBeOnTheScreen();
});

it('opens a message that is not cached from a cold start with a cached inbox', async () => {
  const {device, launchApp, owner, server} = await renderApp(GRANTED);
  await closeApp();
  device.pressNotification(server.deliverMessage(owner, 'Fav movie?').id);

  await launchApp();

  expect(await screen.findByLabelText('Your reply')).toBeOnTheScreen();
});

it('removes notifications once every message is read', async () => {
  const {device} = await renderNotifiedApp();

  await pressButton(/Fav movie\?/);

  expect(device.records.notifications).toEqual([]);
});

it.each([
  {platform: 'android', isForegroundServiceRunning: true},
  {platform: 'ios', isForegroundServiceRunning: false},
] as const)(
  'keeps the background tasks of $platform running when the app is closed',
  async ({platform, isForegroundServiceRunning}) => {
    const {device} = await renderApp({
      switches: {...GRANTED.switches, platform},
    });

    await closeApp();

    expect(device.records).toMatchObject({
      isBackgroundFetchRunning: true,
      isForegroundServiceRunning,
    });
  },
);

it('clears notifications and stops the background tasks when the account is deleted', async () => {
  const {device, owner, server} = await renderNotifiedApp();

  server.endSessions(owner, 'account_deleted');
  await flushUpdates();

  expect(device.records).toMatchObject({
    notifications: [],
    isBackgroundFetchRunning: false,
    isForegroundServiceRunning: false,
  });
});

it.each(['undetermined', 'denied'] as const)(
  'starts nothing while the permission is %s',
  async notificationPermission => {
    const {device} = await renderApp({switches: {notificationPermission}});

    expect(device.records).toMatchObject({
      pushCalls: [],
      isBackgroundFetchRunning: false,
      isForegroundServiceRunning: false,
    });
  },
);

it('repeats a failed registration on reconnection', async () => {
  const {device, owner, server} = await renderApp({
    switches: {...GRANTED.switches, push: 'fail'},
  });
  await act(() => device.setSwitches({network: 'offline', push: 'succeed'}));
  await act(() => device.setSwitches({network: 'online'}));
  await flushUpdates();

  server.deliverMessage(owner, 'Fav movie?');
  await flushUpdates();

  expect(device.records.notifications).toHaveLength(1);
});
