import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

interface ToolButtonProps {
  /** The accessible name. */
  label: string;
  caption: string;
  icon: IconName;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function ToolButton({
  label,
  caption,
  icon,
  isOn,
  onPress,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon name={icon} size={22} color={isOn ? 'accentText' : 'text'} />
      </View>
      <Text
        variant="captionStrong"
        color="textMuted"
        maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {alignItems: 'center', gap: spacing.xs, padding: 2},
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  activeCircle: {backgroundColor: colors.accentContainer},
}));
