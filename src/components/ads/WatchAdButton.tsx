import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Hint} from '@sotto/components/common/Hint';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAdQuery, useShowVideoAd} from '@sotto/lib/queries/ads';
import type {Ad, AdSlot} from '@sotto/lib/services/ads';

interface WatchAdButtonProps {
  adSlot: AdSlot;
  onStart: () => void;
}

export function WatchAdButton({
  adSlot,
  onStart,
}: WatchAdButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {data: videoAd, isLoading} = useAdQuery('video');
  const showVideoAd = useShowVideoAd(adSlot);

  function startVideo(ad: Ad): void {
    showVideoAd.mutate(ad, {
      onSuccess({rewardToken}) {
        onStart();
        navigation.navigate('RewardVideo', {ad, rewardToken});
      },
    });
  }

  return (
    <>
      <OfflineHint text={t('freezes.offline')} />
      {isOnline && !isLoading && !videoAd && (
        <Hint icon="clock-outline" text={t('freezes.noAd')} />
      )}
      <Button
        label={t('freezes.watchAd')}
        icon="play-circle"
        isDisabled={!isOnline || !videoAd}
        isLoading={isLoading || showVideoAd.isPending}
        onPress={() => videoAd && startVideo(videoAd)}
      />
    </>
  );
}
