import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  radii,
  sizes,
  spacing,
  type ThemeColors,
  useTheme,
} from '@sotto/lib/themes';

import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CompactButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: keyof ThemeColors;
  backgroundColor?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A small button for use inside a card, row or banner. */
export function CompactButton({
  label,
  onPress,
  icon,
  color = 'text',
  backgroundColor,
  isDisabled = false,
  isLoading = false,
}: CompactButtonProps): ReactNode {
  const {colors} = useTheme();

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={styles.target}>
      <View
        style={[
          styles.button,
          {backgroundColor: backgroundColor ?? colors.surfaceRaised},
        ]}>
        {isLoading && <Spinner color={color} />}
        {icon && !isLoading && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1},
});
