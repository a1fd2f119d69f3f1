import {useEffect, useRef} from 'react';
import type {ViewStyle} from 'react-native';

import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs} from '@sotto/lib/themes';

const PEAK_SCALE = 1.25;

/** Scales a view up and back each time that `count` increases. */
export function useScaleAnimation(count: number): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(1);
  const previousCountRef = useRef(count);

  useEffect(() => {
    if (count > previousCountRef.current) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, {duration: durationsMs.short}),
          withTiming(1, {duration: durationsMs.short}),
        ),
      );
    }
    previousCountRef.current = count;
  }, [count, scale]);

  return useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
}
