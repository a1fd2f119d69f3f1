import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {radii, spacing, useTheme} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

const VARIANT_COLORS = {
  accent: {background: 'accentContainer', foreground: 'accentText'},
  warning: {background: 'warningContainer', foreground: 'warning'},
} as const;

interface StatusCardProps {
  variant: keyof typeof VARIANT_COLORS;
  icon: IconName;
  title: string;
  description: string;
}

export function StatusCard({
  variant,
  icon,
  title,
  description,
}: StatusCardProps): ReactNode {
  const {colors} = useTheme();
  const isCompact = useIsCompactWindow();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <View
      style={[
        styles.card,
        isCompact && styles.compactCard,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={isCompact ? 32 : 56} color={foreground} />
      <Text role="heading" variant="title" color={foreground} align="center">
        {title}
      </Text>
      <Text color={foreground} align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: 28,
    borderRadius: radii.sheet,
  },
  compactCard: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
});
