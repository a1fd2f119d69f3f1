import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {
  brandColors,
  createThemedStyles,
  radii,
  spacing,
} from '@sotto/lib/themes';

interface RewardCountdownProps {
  durationSeconds: number;
  positionSeconds: number;
  hasEnded: boolean;
}

export function RewardCountdown({
  durationSeconds,
  positionSeconds,
  hasEnded,
}: RewardCountdownProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  // The file can be slightly longer than `durationSeconds`.
  const remainingSeconds = Math.max(
    1,
    Math.ceil(durationSeconds - positionSeconds),
  );

  return (
    <View accessible role="timer" style={styles.pill}>
      <View style={styles.badge}>
        <Icon name="snowflake" size={18} color="onBrand" />
      </View>
      <Text variant="label" style={styles.text}>
        {hasEnded
          ? t('rewardVideo.redeeming')
          : t('rewardVideo.timeLeft', {remainingSeconds})}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: brandColors.freeze,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
