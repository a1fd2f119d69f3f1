import {revokeBrowser} from '../support/ownerApi';
import {expectRefusal} from './expectRefusal';
import {expect, generateName, test} from './fixtures';

test('a pairing code works once', async ({publicApi, owner}) => {
  const {code} = await owner.api.post('/pair/code');
  await publicApi.post('/pair/redeem', {body: {code}});

  const response = publicApi.post('/pair/redeem', {body: {code}});

  await expect(response).rejects.toMatchObject({
    code: 'invalid_code',
    status: 422,
    userMessage: 'That code is wrong or has expired. Get a new one in the app.',
  });
});

test('a pairing code needs a handle', async ({
  target,
  publicApi,
  requestCode,
}) => {
  const email = `${generateName()}@example.com`;
  const code = await requestCode(email);
  const {token} = await publicApi.post('/auth/signup', {
    body: {email, code, password: generateName(), hasAcceptedRules: true},
  });

  const response = target.createClient(token).api.post('/pair/code');

  await expectRefusal(response, 'handle_required');
});

test('a web session reads the profile', async ({
  owner: {handle, link},
  viewer,
}) => {
  expect(await viewer.api.get('/pair/profile')).toEqual({
    handle,
    link,
    sendPageHeadline: null,
    streakDays: 0,
    expiresAt: expect.any(String),
  });
});

test('a web session reads the inbox', async ({viewer, message: {id}}) => {
  expect(await viewer.api.get('/messages')).toMatchObject({items: [{id}]});
});

test('a web session cannot reply', async ({viewer, message: {id}}) => {
  const response = viewer.api.post('/messages/{id}/reply', {
    path: {id},
    body: {text: 'Dune'},
  });

  await expectRefusal(response, 'read_only_session');
});

test('a web session cannot export', async ({viewer}) => {
  await expectRefusal(viewer.api.get('/account/export'), 'read_only_session');
});

test('a revoked web session is refused', async ({owner, viewer}) => {
  await revokeBrowser(owner);

  await expectRefusal(viewer.api.get('/messages'), 'session_ended');
});

test('an unknown web session cannot be revoked', async ({owner}) => {
  const response = owner.api.delete('/pair/sessions/{id}', {
    path: {id: 'unknown'},
  });

  await expectRefusal(response, 'session_not_found');
});
