import {expect, test} from '../support/fixtures';
import {getButton, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {getNewestMessageId} from '../support/ownerApi';
import {PreviewDevice} from '../support/PreviewDevice';
import {submitMessage} from '../support/sendPage';

const DELIVERY_TIMEOUT_MS = 5000;
const NOTIFICATION_NAME = /You have a new anonymous message/;

async function allowNotifications(app) {
  await getButton(app, 'Turn on notifications').click();
  const registration = app.waitForResponse('**/push/register');
  await getButton(app, 'Notify me').click();
  await registration;
}

async function startSecondSession(owner) {
  const {email, password} = owner;
  const {token} = await owner.api.post('/auth/signin', {
    body: {email, password},
  });
  return {...owner, token};
}

function expectRecords(device) {
  return expect.poll(() => device.getRecords());
}

test('acceptance 2: a message arrives unread within 5 s, with a push', async ({
  app,
  device,
  owner,
  sender,
}) => {
  await allowNotifications(app);
  await expect(app.getByText('No messages yet')).toBeVisible();

  await submitMessage(sender, 'Fav movie?');

  await Promise.all([
    expect(getMessageRow(app, 'Unread, Fav movie?')).toBeVisible({
      timeout: DELIVERY_TIMEOUT_MS,
    }),
    expect(getButton(app, NOTIFICATION_NAME)).toBeVisible({
      timeout: DELIVERY_TIMEOUT_MS,
    }),
  ]);
  await expectRecords(device).toMatchObject({
    notifications: [{messageId: await getNewestMessageId(owner)}],
  });
});

test('pressing a notification opens its message', async ({
  app,
  owner,
  server,
}) => {
  await allowNotifications(app);
  await server.sendMessage(owner.handle, 'Fav movie?');

  await getButton(app, NOTIFICATION_NAME).click();

  await expect(
    app.getByRole('heading', {name: 'Message', exact: true}),
  ).toBeVisible();
  await expect(
    app.getByText('Fav movie?').filter({visible: true}),
  ).toBeVisible();
});

test('reconnecting adds a notification for the missed message only', async ({
  app,
  device,
  owner,
  server,
}) => {
  await allowNotifications(app);
  await server.sendMessage(owner.handle, 'Seen live');
  await expectRecords(device).toHaveProperty('notifications.length', 1);
  await device.setSwitches({network: 'offline'});
  await server.sendMessage(owner.handle, 'Missed');

  await device.setSwitches({network: 'online'});

  const {items} = await owner.api.get('/messages');
  const [missedMessage, seenMessage] = items;
  await expectRecords(device).toMatchObject({
    notifications: [{messageId: seenMessage.id}, {messageId: missedMessage.id}],
  });
});

test('a test notification is delivered by the server', async ({
  app,
  device,
}) => {
  await allowNotifications(app);
  await openSetting(app, 'Notification options');

  await getButton(app, 'Send a test notification').click();

  await expectRecords(device).toMatchObject({
    notifications: [{messageId: null}],
  });
});

test('only the phone that was opened last is notified', async ({
  app,
  device,
  openApp,
  owner,
  server,
}) => {
  await allowNotifications(app);
  const secondApp = await openApp(await startSecondSession(owner));
  await allowNotifications(secondApp);

  await server.sendMessage(owner.handle, 'Fav movie?');

  await expectRecords(new PreviewDevice(secondApp)).toMatchObject({
    notifications: [{messageId: expect.any(String)}],
  });
  await expect(app.getByText('Fav movie?')).toBeVisible();
  await expectRecords(device).toMatchObject({notifications: []});
});

test('after sign-out, a new message shows no notification', async ({
  app,
  device,
  openApp,
  owner,
  server,
}) => {
  await allowNotifications(app);
  await server.sendMessage(owner.handle, 'Before sign-out');
  await expectRecords(device).toHaveProperty('notifications.length', 1);
  await openSetting(app, 'Sign out');
  await getButton(app, 'Sign out of this phone').click();
  await getButton(app, 'Get my link').waitFor();
  const signedInApp = await openApp(await startSecondSession(owner));
  await signedInApp.getByText('Before sign-out').waitFor();

  await server.sendMessage(owner.handle, 'After sign-out');

  await expect(signedInApp.getByText('After sign-out')).toBeVisible();
  await expectRecords(device).toMatchObject({
    notifications: [],
    isBackgroundFetchRunning: false,
    isForegroundServiceRunning: false,
  });
});

for (const push of ['fail', 'hang'] as const) {
  test.describe(`with the push gateway set to ${push}`, () => {
    test.use({switches: {push, notificationPermission: 'granted'}});

    test('a message is sent and received without waiting for it', async ({
      app,
      device,
      sender,
    }) => {
      await expectRecords(device).toHaveProperty(
        'pushCalls.0.method',
        'register',
      );

      await submitMessage(sender, 'Fav movie?');

      await expect(sender.getByText('No reply yet')).toBeVisible();
      await expect(getMessageRow(app, 'Unread, Fav movie?')).toBeVisible();
    });
  });
}
