import {nanoid} from 'nanoid/non-secure';

import type {Schemas} from '@sotto/lib/api/types';
import {MAX_FREEZE_COUNT} from '@sotto/lib/streak';

import type {Ads} from '../Database';
import {refuseRequest} from '../errors';
import type {OwnerContext, OwnerRoutes} from '../routeTypes';
import {updateAccount} from './account';

function findAd(
  {database, owner}: OwnerContext,
  kind: keyof Ads,
): Schemas['Ad'] | null {
  return owner.account.adsRemoved ? null : database.ads[kind];
}

export const adRoutes: OwnerRoutes = {
  'GET /ads/banner': request => ({ad: findAd(request, 'banner')}),

  'GET /ads/video': request => ({ad: findAd(request, 'video')}),

  'POST /ads/rewards': request => {
    const {owner, body} = request;
    if (findAd(request, 'video')?.id !== body.adId) {
      refuseRequest('ad_not_found');
    }
    if (owner.account.streakFreezes >= MAX_FREEZE_COUNT) {
      refuseRequest('freezes_full');
    }
    owner.rewardToken = nanoid();
    return {rewardToken: owner.rewardToken};
  },

  // Unlike Flask, this accepts a token before the video's duration has passed.
  'POST /ads/rewards/redeem': request => {
    const {owner, body} = request;
    if (body.rewardToken !== owner.rewardToken) {
      refuseRequest('invalid_reward');
    }
    owner.rewardToken = null;
    return updateAccount(request, {
      streakFreezes: owner.account.streakFreezes + 1,
    });
  },
};
