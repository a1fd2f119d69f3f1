import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs, radii} from '@sotto/lib/themes';

/** 0 is the top card, and -1 is the card that the last spin removed. */
export type CardDepth = -1 | 0 | 1 | 2;

interface DeckCardProps {
  depth: CardDepth;
  color: string | undefined;
  children: ReactNode;
}

export function DeckCard({depth, color, children}: DeckCardProps): ReactNode {
  const animatedDepth = useDerivedValue<number>(() =>
    withTiming(depth, {duration: durationsMs.medium}),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedDepth.get(), [-1, -0.7], [0, 1], 'clamp'),
    transform: [
      {
        translateX: interpolate(
          animatedDepth.get(),
          [-1, 0],
          [-400, 0],
          'clamp',
        ),
      },
      {
        rotate: `${interpolate(animatedDepth.get(), [-1, 0, 1, 2], [-20, 0, -4, 5])}deg`,
      },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={depth !== 0}
      style={[
        styles.card,
        depth !== 0 && styles.inactiveCard,
        {backgroundColor: color},
        animatedStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, borderRadius: radii.sheet},
  inactiveCard: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
