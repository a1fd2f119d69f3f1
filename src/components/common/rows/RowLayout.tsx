import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {sizes, spacing, type ThemeColors} from '@sotto/lib/themes';

export interface RowContent {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: keyof ThemeColors;
  isDestructive?: boolean;
}

interface RowLayoutProps extends RowContent {
  /** The value or control at the trailing edge. */
  children?: ReactNode;
}

export function RowLayout({
  label,
  description,
  icon,
  iconColor = 'textMuted',
  isDestructive = false,
  children,
}: RowLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />
      )}
      <View style={styles.texts}>
        <Text
          variant={description === undefined ? 'body' : 'bodyStrong'}
          color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  texts: {flex: 1},
});
