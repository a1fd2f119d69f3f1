import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {radii, spacing, useTheme} from '@sotto/lib/themes';

const VARIANT_COLORS = {
  accent: {
    background: 'accentContainer',
    title: 'accentText',
    body: 'accentText',
  },
  warning: {background: 'warningContainer', title: 'warning', body: 'warning'},
  danger: {background: 'surface', title: 'danger', body: 'textMuted'},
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
  const colorNames = VARIANT_COLORS[variant];

  return (
    <View
      style={[styles.card, {backgroundColor: colors[colorNames.background]}]}>
      <Icon name={icon} size={56} color={colorNames.title} />
      <Text
        role="heading"
        variant="title"
        color={colorNames.title}
        align="center">
        {title}
      </Text>
      <Text color={colorNames.body} align="center">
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
});
