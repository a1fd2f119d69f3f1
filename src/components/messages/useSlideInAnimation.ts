import {useLayoutEffect} from 'react';
import type {ViewStyle} from 'react-native';

import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs} from '@sotto/lib/themes';

const SLIDE_DISTANCE = 24;

/** Slides a new row in. FlashList recycles rows, so an `entering` animation would not run. */
export function useSlideInAnimation(
  messageId: string,
  isNew: boolean,
): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(isNew ? 0 : 1);

  useLayoutEffect(() => {
    if (isNew) {
      progress.set(
        withSequence(
          withTiming(0, {duration: 0}),
          withTiming(1, {duration: durationsMs.medium}),
        ),
      );
    }
  }, [messageId, isNew, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * SLIDE_DISTANCE}],
  }));
}
