import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {CompactButton} from '@sotto/components/common/CompactButton';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {WarningBanner} from '@sotto/components/common/WarningBanner';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {formatPauseEnd} from '@sotto/lib/pause/format';
import {useActivePause} from '@sotto/lib/pause/useActivePause';
import {useResumeLink} from '@sotto/lib/queries/pause';
import {spacing, useTheme} from '@sotto/lib/themes';
import {useNow} from '@sotto/lib/time/useNow';

export function PausedBanner(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const now = useNow();
  const pause = useActivePause();
  const resumeLink = useResumeLink();

  if (pause === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <WarningBanner
        icon="pause-circle"
        title={t('pause.bannerTitle')}
        description={formatPauseEnd('banner', pause.endTime, now)}>
        <CompactButton
          label={t('pause.resume')}
          color="warning"
          backgroundColor={colors.surface}
          onPress={resumeLink.mutate}
          isDisabled={!isOnline}
          isLoading={resumeLink.isPending}
        />
      </WarningBanner>
      <OfflineHint text={t('pause.offlineHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
