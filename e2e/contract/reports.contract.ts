import {expect, test} from './fixtures';

test.beforeEach(async ({owner, message: {id}}) => {
  await owner.api.post('/messages/{id}/report', {
    path: {id},
    body: {reason: 'harassment'},
  });
});

test('a reported message is hidden from its owner', async ({owner}) => {
  expect(await owner.api.get('/messages')).toMatchObject({items: []});
});

test('a reported message stays visible to its sender', async ({
  publicApi,
  message,
}) => {
  const conversation = await publicApi.get('/r/{token}', {
    path: {token: message.replyToken},
  });

  expect(conversation).toEqual({message: 'Fav movie?', reply: null});
});

test('the sender of a reported message can be blocked', async ({
  owner: {api},
  message: {id},
}) => {
  await api.post('/messages/{id}/block', {path: {id}});

  expect(await api.get('/account')).toMatchObject({blockedSenderCount: 1});
});
