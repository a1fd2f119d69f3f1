import type {ReactNode} from 'react';
import {View} from 'react-native';

import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {Touchable} from '@sotto/components/common/Touchable';
import {createThemedStyles, durationsMs, radii} from '@sotto/lib/themes';

import {type RowContent, RowLayout} from './RowLayout';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_OFFSET : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={content.label}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      disabled={isDisabled}>
      <RowLayout {...content}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
  },
  activeThumb: {backgroundColor: colors.onAccent},
}));
