import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {useAccount} from '@sotto/lib/queries/account';
import {useRedeemReward} from '@sotto/lib/queries/ads';
import type {StackPageProps} from '@sotto/navigation/routes';

import {RewardFailure} from './RewardFailure';
import {RewardPlayback} from './RewardPlayback';
import {RewardSuccess} from './RewardSuccess';

export function RewardVideoPage({
  route,
  navigation,
}: StackPageProps<'RewardVideo'>): ReactNode {
  const {ad, rewardToken} = route.params;
  const {t} = useTranslation();
  const redeemReward = useRedeemReward(rewardToken);
  const {streakFreezes} = useAccount();
  const [initialFreezeCount] = useState(streakFreezes);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  // The count also shows a redemption whose response was lost.
  if (redeemReward.isSuccess || streakFreezes > initialFreezeCount) {
    return <RewardSuccess onClose={navigation.goBack} />;
  }
  if (redeemReward.isError) {
    return (
      <RewardFailure
        icon="snowflake-alert"
        title={t('rewardVideo.redeemFailed')}
        description={getErrorMessage(redeemReward.error)}
        onRetry={() => redeemReward.mutate()}
        onClose={navigation.goBack}
      />
    );
  }
  if (hasPlaybackFailed) {
    return (
      <RewardFailure
        icon="video-off-outline"
        title={t('rewardVideo.playbackFailed.title')}
        description={t('rewardVideo.playbackFailed.description')}
        onRetry={() => setHasPlaybackFailed(false)}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <RewardPlayback
      ad={ad}
      hasEnded={redeemReward.isPending}
      onEnd={() => redeemReward.mutate()}
      onError={() => setHasPlaybackFailed(true)}
      onClose={navigation.goBack}
    />
  );
}
