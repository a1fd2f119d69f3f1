import type {DevelopmentServer, Owner} from '../support/DevelopmentServer';
import {expectRefusal} from './expectRefusal';
import {expect, generateName, test} from './fixtures';

function submitPurchase({api}: Owner, tokenPrefix: string) {
  return api.post('/purchases', {
    body: {
      productId: 'remove_ads',
      purchaseToken: `${tokenPrefix}-${generateName()}`,
    },
  });
}

async function watchVideo(server: DevelopmentServer, {api}: Owner) {
  const {ad} = await api.get('/ads/video');
  const reward = await api.post('/ads/rewards', {body: {adId: ad!.id}});
  await server.advanceClock(ad!.durationSeconds!);
  return api.post('/ads/rewards/redeem', {body: reward});
}

test('the banner has no duration', async ({owner}) => {
  const {ad} = await owner.api.get('/ads/banner');

  expect(ad).toMatchObject({sponsorName: 'Sotto', durationSeconds: null});
});

test('a finished video adds a freeze', async ({server, owner}) => {
  const account = await watchVideo(server, owner);

  expect(account.streakFreezes).toBe(1);
});

test('a third freeze is refused', async ({server, owner}) => {
  await watchVideo(server, owner);
  await watchVideo(server, owner);

  await expectRefusal(watchVideo(server, owner), 'freezes_full');
});

test('an unknown video is refused', async ({owner}) => {
  const response = owner.api.post('/ads/rewards', {body: {adId: 'unknown'}});

  await expectRefusal(response, 'ad_not_found');
});

test('an unknown reward token is refused', async ({owner}) => {
  const response = owner.api.post('/ads/rewards/redeem', {
    body: {rewardToken: 'unknown'},
  });

  await expectRefusal(response, 'invalid_reward');
});

test('a completed purchase sets adsRemoved', async ({owner}) => {
  expect(await submitPurchase(owner, 'completed')).toMatchObject({
    state: 'completed',
    account: {adsRemoved: true},
  });
});

test('no ad is served after a purchase', async ({owner}) => {
  await submitPurchase(owner, 'completed');

  expect(await owner.api.get('/ads/banner')).toEqual({ad: null});
});

test('a pending purchase does not set adsRemoved', async ({owner}) => {
  expect(await submitPurchase(owner, 'pending')).toMatchObject({
    state: 'pending',
    account: {adsRemoved: false},
  });
});

test('an unverified purchase is refused', async ({owner}) => {
  await expectRefusal(submitPurchase(owner, 'unknown'), 'purchase_refused');
});
