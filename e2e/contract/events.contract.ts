import {pauseLink} from '../support/ownerApi';
import {expect, test} from './fixtures';

const CONNECT = {name: 'connect'};

test('a socket with an invalid token is refused', async ({recordEvents}) => {
  expect(await recordEvents('invalid')).toMatchObject([{name: 'unauthorized'}]);
});

test('a send emits message:created without the text', async ({
  owner,
  sendMessage,
  recordEvents,
}) => {
  const events = await recordEvents(owner.token);

  await sendMessage('Fav movie?');

  await expect
    .poll(() => events)
    .toEqual([
      CONNECT,
      {name: 'message:created', payload: {messageId: expect.any(String)}},
    ]);
});

test('a reply emits messages:changed', async ({
  owner,
  message: {id},
  recordEvents,
}) => {
  const events = await recordEvents(owner.token);

  await owner.api.post('/messages/{id}/reply', {
    path: {id},
    body: {text: 'Dune'},
  });

  await expect
    .poll(() => events)
    .toEqual([CONNECT, {name: 'messages:changed'}]);
});

test('a pause emits account:changed', async ({owner, recordEvents}) => {
  const events = await recordEvents(owner.token);

  await pauseLink(owner);

  await expect.poll(() => events).toEqual([CONNECT, {name: 'account:changed'}]);
});

test('redeeming a code emits pairing:changed', async ({
  publicApi,
  owner,
  recordEvents,
}) => {
  const events = await recordEvents(owner.token);
  const {code} = await owner.api.post('/pair/code');

  await publicApi.post('/pair/redeem', {body: {code}});

  await expect.poll(() => events).toEqual([CONNECT, {name: 'pairing:changed'}]);
});

test('account deletion emits session:ended to a web session', async ({
  owner,
  viewer,
  recordEvents,
}) => {
  const events = await recordEvents(viewer.token);

  await owner.api.delete('/account');

  await expect
    .poll(() => events)
    .toEqual([
      CONNECT,
      {name: 'session:ended', payload: {reason: 'account_deleted'}},
    ]);
});
