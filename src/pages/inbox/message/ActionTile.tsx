import type {ReactNode} from 'react';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {
  createThemedStyles,
  radii,
  spacing,
  type ThemeColors,
} from '@sotto/lib/themes';

interface ActionTileProps {
  label: string;
  icon: IconName;
  iconColor?: keyof ThemeColors;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ActionTile({
  label,
  icon,
  iconColor = 'textMuted',
  onPress,
  isDisabled,
}: ActionTileProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.tile}>
      <Icon name={icon} size={22} color={iconColor} />
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
