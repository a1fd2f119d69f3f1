import {expectRefusal} from './expectRefusal';
import {expect, generateName, test} from './fixtures';

const NEW_PASSWORD = 'a new password';

test('sign-up returns an account with default settings', async ({
  publicApi,
  requestCode,
}) => {
  const email = `${generateName()}@example.com`;
  const code = await requestCode(email);

  const {account} = await publicApi.post('/auth/signup', {
    body: {email, code, password: NEW_PASSWORD, hasAcceptedRules: true},
  });

  expect(account).toEqual({
    id: expect.any(String),
    createdAt: expect.any(String),
    email,
    handle: null,
    link: null,
    sendPageHeadline: null,
    pauseDuration: null,
    pausedIndefinite: false,
    pausedUntil: null,
    safetyFilterOn: true,
    blockedSenderCount: 0,
    notifyOn: true,
    adsRemoved: false,
    timeZone: 'UTC',
    streakDays: 0,
    streakFreezes: 0,
    hasRepliedToday: false,
  });
});

test('sign-up refuses a code that was not mailed', async ({publicApi}) => {
  const email = `${generateName()}@example.com`;

  const response = publicApi.post('/auth/signup', {
    body: {
      email,
      code: '000000',
      password: NEW_PASSWORD,
      hasAcceptedRules: true,
    },
  });

  await expectRefusal(response, 'invalid_code');
});

test('sign-up refuses an existing address', async ({
  publicApi,
  requestCode,
  owner: {email, password},
}) => {
  const code = await requestCode(email);

  const response = publicApi.post('/auth/signup', {
    body: {email, code, password, hasAcceptedRules: true},
  });

  await expectRefusal(response, 'account_exists');
});

test('sign-in ignores the case of the address', async ({publicApi, owner}) => {
  const {account} = await publicApi.post('/auth/signin', {
    body: {email: owner.email.toUpperCase(), password: owner.password},
  });

  expect(account.id).toBe(owner.id);
});

test('sign-in refuses a wrong password', async ({publicApi, owner}) => {
  const response = publicApi.post('/auth/signin', {
    body: {email: owner.email, password: 'a wrong password'},
  });

  await expectRefusal(response, 'invalid_credentials');
});

test('a password reset ends the earlier sessions', async ({
  publicApi,
  requestCode,
  owner: {api, email},
}) => {
  const code = await requestCode(email);

  await publicApi.post('/auth/password-reset', {
    body: {email, code, password: NEW_PASSWORD},
  });

  await expectRefusal(api.get('/account'), 'session_ended');
});

test('a password reset refuses an unknown address', async ({
  publicApi,
  requestCode,
}) => {
  const email = `${generateName()}@example.com`;
  const code = await requestCode(email);

  const response = publicApi.post('/auth/password-reset', {
    body: {email, code, password: NEW_PASSWORD},
  });

  await expectRefusal(response, 'account_not_found');
});

test('sign-out ends the session', async ({owner: {api}}) => {
  await api.post('/auth/signout');

  await expectRefusal(api.get('/account'), 'session_ended');
});
