import {type ReactNode, useState} from 'react';
import {ActivityIndicator, StatusBar, StyleSheet, View} from 'react-native';

import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';

import {SponsorLink} from '@sotto/components/ads/SponsorLink';
import {Card} from '@sotto/components/common/Card';
import {Icon} from '@sotto/components/common/Icon';
import {IconButton} from '@sotto/components/common/IconButton';
import type {Ad} from '@sotto/lib/services/ads';
import {usePhoneServices} from '@sotto/lib/services/context';
import {brandColors, spacing} from '@sotto/lib/themes';
import {themeColors} from '@sotto/lib/themes/colors';
import {useBackPress} from '@sotto/lib/useBackPress';

import {CloseVideoSheet} from './CloseVideoSheet';
import {RewardCountdown} from './RewardCountdown';

interface RewardPlaybackProps {
  ad: Ad;
  /** The video has ended, and its reward is being redeemed. */
  hasEnded: boolean;
  onEnd: () => void;
  onError: () => void;
  onClose: () => void;
}

export function RewardPlayback({
  ad,
  hasEnded,
  onEnd,
  onError,
  onClose,
}: RewardPlaybackProps): ReactNode {
  const {t} = useTranslation();
  const {VideoPlayer} = usePhoneServices();
  const isFocused = useIsFocused();
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  useBackPress(isFocused && !hasEnded, () => setIsConfirmingClose(true));

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.controls}>
        <IconButton
          label={t(isMuted ? 'rewardVideo.unmute' : 'rewardVideo.mute')}
          icon={isMuted ? 'volume-off' : 'volume-high'}
          hasBackground
          isDisabled={hasEnded}
          onPress={() => setIsMuted(!isMuted)}
        />
        <RewardCountdown
          durationSeconds={ad.durationSeconds ?? 0}
          positionSeconds={positionSeconds}
          hasEnded={hasEnded}
        />
        <IconButton
          label={t('rewardVideo.close')}
          icon="close"
          hasBackground
          onPress={hasEnded ? onClose : () => setIsConfirmingClose(true)}
        />
      </View>
      <View style={styles.video}>
        {!hasEnded && (
          <VideoPlayer
            uri={ad.mediaUrl}
            isPaused={isConfirmingClose || !isFocused}
            isMuted={isMuted}
            onProgress={setPositionSeconds}
            onEnd={onEnd}
            onError={onError}
          />
        )}
        {(positionSeconds === 0 || hasEnded) && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={brandColors.teal}
          />
        )}
      </View>
      <Card style={styles.sponsor}>
        <SponsorLink
          ad={ad}
          thumbnail={<Icon name="open-in-new" color="accentText" />}
        />
      </Card>
      <CloseVideoSheet
        isOpen={isConfirmingClose}
        onResume={() => setIsConfirmingClose(false)}
        onConfirm={onClose}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: themeColors.black.canvas},
  video: {flex: 1, justifyContent: 'center'},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  sponsor: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
