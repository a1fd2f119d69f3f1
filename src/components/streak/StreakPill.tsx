import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';
import Animated from 'react-native-reanimated';

import {Text} from '@sotto/components/common/Text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import {StreakFlame} from './StreakFlame';
import {useScaleAnimation} from './useScaleAnimation';

interface StreakPillProps {
  dayCount: number;
}

/** The web viewer shows this too, so it imports no ad code. */
export function StreakPill({dayCount}: StreakPillProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const scaleStyle = useScaleAnimation(dayCount);

  return (
    <Animated.View
      role="img"
      aria-label={t('streak.title', {count: dayCount})}
      style={[styles.pill, scaleStyle]}>
      <StreakFlame dayCount={dayCount} size={20} />
      <Text variant="bodyStrong">{dayCount}</Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
