import type {Owner} from '../support/DevelopmentServer';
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

test('the banner has no duration', async ({owner}) => {
  const {ad} = await owner.api.get('/ads/banner');

  expect(ad).toMatchObject({sponsorName: 'Sotto', durationSeconds: null});
});

test('a finished video adds a freeze', async ({server, owner: {api}}) => {
  const {ad} = await api.get('/ads/video');
  const reward = await api.post('/ads/rewards', {body: {adId: ad!.id}});
  await server.advanceClock(ad!.durationSeconds!);

  const account = await api.post('/ads/rewards/redeem', {body: reward});

  expect(account.streakFreezes).toBe(1);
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
