import {expect, test} from './fixtures';

test.beforeEach(async ({owner, message: {id}}) => {
  await owner.api.post('/messages/{id}/reply', {
    path: {id},
    body: {text: 'Dune'},
  });
});

test('the sender receives only the two texts', async ({publicApi, message}) => {
  const conversation = await publicApi.get('/r/{token}', {
    path: {token: message.replyToken},
  });

  expect(conversation).toEqual({message: 'Fav movie?', reply: 'Dune'});
});

test('a reply marks the message as read', async ({owner, message: {id}}) => {
  const {read} = await owner.api.get('/messages/{id}', {path: {id}});

  expect(read).toBe(true);
});

test('the unanswered filter omits a replied message', async ({owner}) => {
  const {items} = await owner.api.get('/messages', {
    query: {filter: 'unanswered'},
  });

  expect(items).toEqual([]);
});

test('a reply starts the streak', async ({owner}) => {
  expect(await owner.api.get('/account')).toMatchObject({
    streakDays: 1,
    hasRepliedToday: true,
  });
});

test('a second reply replaces the first', async ({owner, message: {id}}) => {
  const {reply} = await owner.api.post('/messages/{id}/reply', {
    path: {id},
    body: {text: 'Arrival'},
  });

  expect(reply).toEqual({text: 'Arrival', createdAt: expect.any(String)});
});

test('deleting the reply makes the message unanswered', async ({
  owner: {api},
  message: {id},
}) => {
  await api.delete('/messages/{id}/reply', {path: {id}});

  expect(await api.get('/messages/counts')).toMatchObject({unanswered: 1});
});
