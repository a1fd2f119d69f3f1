import {type ReactNode, useEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** `SkeletonBlock`s in the shape of the content that is loading. */
  children: ReactNode;
}

export function Skeleton({style, children}: SkeletonProps): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
