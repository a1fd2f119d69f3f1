import {act} from '@testing-library/react-native';

import {findButton} from '../../../test/queries';
import {closeApp, renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';
import {handleBackgroundFetch, subscribeInBackground} from './background';

const STOPPED_RECORDS = {
  isBackgroundFetchRunning: false,
  isForegroundServiceRunning: false,
};

async function prepareClosedApp() {
  const app = await renderApp({switches: {notificationPermission: 'granted'}});
  await closeApp();
  return app;
}

describe('handleBackgroundFetch', () => {
  it('notifies of missed messages, oldest first', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    const firstMessage = server.deliverMessage(owner, 'First');
    const secondMessage = server.deliverMessage(owner, 'Second');

    await handleBackgroundFetch(services);

    expect(device.records.notifications).toEqual([
      {messageId: firstMessage.id},
      {messageId: secondMessage.id},
    ]);
  });

  it('notifies once when two fetches overlap', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    server.deliverMessage(owner, 'Fav movie?');

    await Promise.all([
      handleBackgroundFetch(services),
      handleBackgroundFetch(services),
    ]);

    expect(device.records.notifications).toHaveLength(1);
  });

  it('shows nothing if the owner signs out during the request', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    server.deliverMessage(owner, 'Fav movie?');

    await Promise.all([
      handleBackgroundFetch(services),
      services.tokenStore.clearToken(),
    ]);

    expect(device.records.notifications).toEqual([]);
  });

  it('stays signed in and scheduled while the server is unreachable', async () => {
    const {device, server, services} = await prepareClosedApp();
    server.setFaults({'*': 'unreachable'});

    await handleBackgroundFetch(services);

    expect(services.tokenStore.getToken()).not.toBeNull();
    expect(device.records).toMatchObject({
      isBackgroundFetchRunning: true,
      reportedErrors: [],
    });
  });

  it('signs out, wipes the cache and stops when the session has ended', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    server.endSessions(owner, 'account_deleted');

    await handleBackgroundFetch(services);

    expect(services.tokenStore.getToken()).toBeNull();
    expect(services.accountStore.getItem('queryCache')).toBeNull();
    expect(device.records).toMatchObject(STOPPED_RECORDS);
  });

  it('deletes an exported file when the session has ended', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    await services.fileStore.writeFile('', 'sotto-export.json');
    server.endSessions(owner, 'account_deleted');

    await handleBackgroundFetch(services);

    expect(device.records.temporaryFileUris).toEqual([]);
  });

  it('keeps a new session when the previous token is refused late', async () => {
    const {owner, server, services} = await prepareClosedApp();
    server.endSessions(owner, 'password_reset');
    const newToken = server.startSession(owner);

    await Promise.all([
      handleBackgroundFetch(services),
      services.tokenStore.setToken(newToken),
    ]);

    expect(services.tokenStore.getToken()).toBe(newToken);
  });
});

describe('subscribeInBackground', () => {
  async function prepareSubscribedApp() {
    const app = await prepareClosedApp();
    subscribeInBackground(app.services);
    await flushUpdates();
    return app;
  }

  it('notifies while the app is closed', async () => {
    const {device, owner, server} = await prepareSubscribedApp();

    const message = server.deliverMessage(owner, 'Fav movie?');
    await flushUpdates();

    expect(device.records.notifications).toEqual([{messageId: message.id}]);
  });

  it('notifies once when the open app and a fetch see the message too', async () => {
    const {device, launchApp, owner, server, services} =
      await prepareSubscribedApp();
    await launchApp();

    server.deliverMessage(owner, 'Fav movie?');
    await flushUpdates();
    await handleBackgroundFetch(services);

    expect(device.records.notifications).toHaveLength(1);
  });

  it('signs out and stops when the server ends the session', async () => {
    const {device, owner, server, services} = await prepareSubscribedApp();

    server.endSessions(owner, 'account_deleted');
    await flushUpdates();

    expect(services.tokenStore.getToken()).toBeNull();
    expect(device.records).toMatchObject(STOPPED_RECORDS);
  });

  it('lets an open app return to Welcome when the session ends', async () => {
    const {launchApp, owner, server} = await prepareSubscribedApp();
    await launchApp();

    server.endSessions(owner, 'account_deleted');

    expect(await findButton('Get my link')).toBeOnTheScreen();
  });

  it('lets an open app return to Welcome when the socket is refused', async () => {
    const {device, owner, server, services} = await renderApp();
    subscribeInBackground(services);
    await act(() => device.setSwitches({network: 'offline'}));
    server.endSessions(owner, 'password_reset');
    server.setFaults({'*': 'hang'});

    await act(() => device.setSwitches({network: 'online'}));
    await flushUpdates();
    server.setFaults({});

    expect(await findButton('Get my link')).toBeOnTheScreen();
  });

  it('signs out and stops when the socket is refused', async () => {
    const {device, owner, server, services} = await prepareClosedApp();
    server.endSessions(owner, 'password_reset');

    subscribeInBackground(services);
    await flushUpdates();

    expect(services.tokenStore.getToken()).toBeNull();
    expect(device.records).toMatchObject(STOPPED_RECORDS);
  });
});
