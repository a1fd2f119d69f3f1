import type {ReactNode} from 'react';
import {View} from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  type ThemeColors,
} from '@sotto/lib/themes';

import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: keyof ThemeColors;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  hasBackground = false,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.button}>
      <View style={hasBackground && styles.background}>
        <Icon name={icon} size={hasBackground ? 20 : 24} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  background: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
