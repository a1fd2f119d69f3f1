import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

const REGISTRATION = {body: {token: 'push-token-of-this-device'}};

test('a message that arrived after the registration is pending', async ({
  owner: {api},
  sendMessage,
}) => {
  await sendMessage('Before');
  await api.post('/push/register', REGISTRATION);
  await sendMessage('After');
  const {
    items: [newestMessage],
  } = await api.get('/messages');

  const {items} = await api.get('/push/pending');

  expect(items).toEqual([
    {messageId: newestMessage!.id, createdAt: newestMessage!.createdAt},
  ]);
});

test('nothing is pending while notifications are off', async ({
  owner: {api},
  sendMessage,
}) => {
  await api.post('/push/register', REGISTRATION);
  await sendMessage('Hello');

  await api.patch('/account', {body: {notifyOn: false}});

  expect(await api.get('/push/pending')).toEqual({items: []});
});

test('a send notifies the registered device', async ({
  owner,
  sendMessage,
  recordEvents,
}) => {
  await owner.api.post('/push/register', REGISTRATION);
  const events = await recordEvents(owner.token);

  await sendMessage('Hello');

  await expect
    .poll(() => events)
    .toContainEqual({
      name: 'notification',
      payload: {messageId: expect.any(String)},
    });
});

test('a test notification has no message id', async ({owner, recordEvents}) => {
  await owner.api.post('/push/register', REGISTRATION);
  const events = await recordEvents(owner.token);

  await owner.api.post('/push/notify', {body: {ownerId: owner.id}});

  await expect
    .poll(() => events)
    .toContainEqual({name: 'notification', payload: {messageId: null}});
});

test('a test notification needs a registered device', async ({owner}) => {
  const response = owner.api.post('/push/notify', {body: {ownerId: owner.id}});

  await expectRefusal(response, 'device_not_registered');
});

test('notifying another owner is refused', async ({owner, createOwner}) => {
  const {id} = await createOwner();

  const response = owner.api.post('/push/notify', {body: {ownerId: id}});

  await expectRefusal(response, 'forbidden');
});
