import {pauseLink} from '../support/ownerApi';
import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

test('a blank message is refused', async ({sendMessage}) => {
  await expectRefusal(sendMessage(' \n'), 'empty_text');
});

test('a message of 500 code points is accepted', async ({sendMessage}) => {
  const replyToken = await sendMessage('🍿'.repeat(500));

  expect(replyToken).toHaveLength(32);
});

test('a message of 501 code points is refused', async ({sendMessage}) => {
  await expectRefusal(sendMessage('a'.repeat(501)), 'text_too_long');
});

test('the eleventh message in an hour is refused', async ({sendMessage}) => {
  await Promise.all(Array.from({length: 10}, () => sendMessage('Hello')));

  await expectRefusal(sendMessage('Hello'), 'rate_limited');
});

test('a timed pause reports its end time', async ({owner}) => {
  const {pausedUntil} = await owner.api.put('/account/pause', {
    body: {duration: '6h'},
  });

  const remainingHours = (Date.parse(pausedUntil!) - Date.now()) / 3_600_000;
  expect(remainingHours).toBeCloseTo(6, 1);
});

test('a paused link refuses messages', async ({owner, sendMessage}) => {
  await pauseLink(owner);

  await expectRefusal(sendMessage('Hello'), 'link_paused');
});

test('the link status reports an indefinite pause', async ({
  publicApi,
  owner: {api, handle},
}) => {
  await api.put('/account/pause', {body: {duration: 'indefinite'}});

  expect(await publicApi.get('/s/{handle}', {path: {handle}})).toEqual({
    handle,
    paused: true,
  });
});

test('resuming clears the pause fields', async ({owner: {api}}) => {
  await api.put('/account/pause', {body: {duration: '24h'}});

  expect(await api.delete('/account/pause')).toMatchObject({
    pauseDuration: null,
    pausedIndefinite: false,
    pausedUntil: null,
  });
});
