import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

test.beforeEach(async ({owner, message: {id}}) => {
  await owner.api.post('/messages/{id}/block', {path: {id}});
});

test('a block is listed by its message id', async ({owner, message}) => {
  expect(await owner.api.get('/blocks')).toEqual({
    items: [{messageId: message.id}],
  });
});

test('a block outlives its message', async ({owner: {api}, message: {id}}) => {
  await api.delete('/messages/{id}', {path: {id}});

  expect(await api.get('/blocks')).toEqual({items: [{messageId: id}]});
});

test('blocking the same message twice counts once', async ({
  owner: {api},
  message: {id},
}) => {
  await api.post('/messages/{id}/block', {path: {id}});

  expect(await api.get('/account')).toMatchObject({blockedSenderCount: 1});
});

test('unblocking all senders removes every block', async ({owner: {api}}) => {
  await api.delete('/blocks');

  expect(await api.get('/blocks')).toEqual({items: []});
  expect(await api.get('/account')).toMatchObject({blockedSenderCount: 0});
});

test('a web session cannot list blocks', async ({viewer}) => {
  await expectRefusal(viewer.api.get('/blocks'), 'read_only_session');
});
