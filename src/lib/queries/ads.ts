import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {ApiError} from '@sotto/lib/api/ApiError';
import type {Account} from '@sotto/lib/api/types';
import type {Ad, AdKind, AdSlot} from '@sotto/lib/services/ads';
import {usePhoneServices} from '@sotto/lib/services/context';

import {useAccount, useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';

const MAX_REDEEM_RETRY_COUNT = 3;

/** Requests nothing on iOS or after ads are removed. */
export function useAdQuery(kind: AdKind): UseQueryResult<Ad | null> {
  const {adSlot} = usePhoneServices();
  const {adsRemoved} = useAccount();
  return useQuery({
    queryKey: ['ads', kind, {adsRemoved}],
    queryFn: adSlot && !adsRemoved ? () => adSlot.load(kind) : skipToken,
    // `mediaUrl` is signed and expires, so an ad is not reused.
    gcTime: 0,
    // A 5xx takes the app offline, so a refetch on reconnection would keep it there.
    refetchOnReconnect: false,
  });
}

export function useShowVideoAd(
  adSlot: AdSlot,
): UseMutationResult<{rewardToken: string}, Error, Ad> {
  return useExclusiveMutation({mutationFn: videoAd => adSlot.show(videoAd)});
}

export function useRedeemReward(
  rewardToken: string,
): UseMutationResult<Account, Error, void> {
  const {api} = usePhoneServices();
  return useExclusiveMutation({
    mutationFn: () => api.post('/ads/rewards/redeem', {body: {rewardToken}}),
    onSuccess: useCacheAccount(),
    // `durationSeconds` is rounded, so playback can end slightly before the server expects it.
    retry: (retryCount, error) =>
      retryCount < MAX_REDEEM_RETRY_COUNT &&
      error instanceof ApiError &&
      error.code === 'video_unfinished',
    meta: {isErrorToastDisabled: true},
  });
}
