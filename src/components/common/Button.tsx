import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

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

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background: keyof ThemeColors; foreground: keyof ThemeColors}
> = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'surfaceRaised', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onDanger'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1},
});
