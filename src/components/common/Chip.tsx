import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  /** Shown after the label, such as a count. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One tab of a filter. Its parent has `role="tablist"`. */
export function Chip({
  label,
  detail,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      label={detail ? `${label} ${detail}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'canvas' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color={isSelected ? 'canvas' : 'textMuted'}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  chip: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: {backgroundColor: colors.text},
}));
