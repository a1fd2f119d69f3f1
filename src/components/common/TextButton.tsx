import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {sizes, spacing, type ThemeColors} from '@sotto/lib/themes';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  /** A longer accessible name, for a label that is unclear on its own. */
  accessibilityLabel?: string;
  onPress: () => void;
  color?: keyof ThemeColors;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'accentText',
  isDisabled,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style]}>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
