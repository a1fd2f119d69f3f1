import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

test('a sent message is listed trimmed and unread', async ({
  owner,
  sendMessage,
}) => {
  await sendMessage(' Fav movie?\n');

  expect(await owner.api.get('/messages')).toEqual({
    items: [
      {
        id: expect.any(String),
        createdAt: expect.any(String),
        text: 'Fav movie?',
        read: false,
        reply: null,
      },
    ],
    nextCursor: null,
  });
});

test('a cursor stays valid when a newer message arrives', async ({
  owner: {api},
  message,
  sendMessage,
}) => {
  await sendMessage('Second');
  const {nextCursor} = await api.get('/messages', {query: {limit: 1}});
  await sendMessage('Third');

  const page = await api.get('/messages', {query: {cursor: nextCursor!}});

  expect(page).toMatchObject({items: [{id: message.id}], nextCursor: null});
});

test('a search ignores case', async ({owner, message, sendMessage}) => {
  await sendMessage('Fav song?');

  const {items} = await owner.api.get('/messages', {query: {query: 'MOVIE'}});

  expect(items).toMatchObject([{id: message.id}]);
});

test('a search ignores accents', async ({owner, sendMessage}) => {
  await sendMessage('Fav café?');

  const {items} = await owner.api.get('/messages', {query: {query: 'cafe'}});

  expect(items).toMatchObject([{text: 'Fav café?'}]);
});

test('reading a message lowers the unread count', async ({
  owner: {api},
  message: {id},
}) => {
  await api.patch('/messages/{id}', {path: {id}, body: {read: true}});

  expect(await api.get('/messages/counts')).toEqual({unread: 0, unanswered: 1});
});

test('marking all as read clears the unread count', async ({
  owner: {api},
  sendMessage,
}) => {
  await sendMessage('First');
  await sendMessage('Second');

  await api.post('/messages/mark-all-read');

  expect(await api.get('/messages/counts')).toEqual({unread: 0, unanswered: 2});
});

test('deleting a message deletes its conversation', async ({
  publicApi,
  owner,
  message: {id, replyToken},
}) => {
  await owner.api.delete('/messages/{id}', {path: {id}});

  const response = publicApi.get('/r/{token}', {path: {token: replyToken}});

  await expectRefusal(response, 'conversation_not_found');
});

test('a bulk deletion deletes the given ids only', async ({
  owner: {api},
  message,
  sendMessage,
}) => {
  await sendMessage('Second');

  await api.post('/messages/bulk-delete', {body: {ids: [message.id]}});

  expect(await api.get('/messages')).toMatchObject({items: [{text: 'Second'}]});
});

test('another owner’s message is not found', async ({
  createOwner,
  message: {id},
}) => {
  const otherOwner = await createOwner();

  const response = otherOwner.api.get('/messages/{id}', {path: {id}});

  await expectRefusal(response, 'message_not_found');
});
