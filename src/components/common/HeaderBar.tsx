import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '@sotto/lib/themes';

import {Text} from './Text';

interface HeaderBarProps {
  leadingButton: ReactNode;
  title?: string;
  /** Content after the title. */
  children?: ReactNode;
}

export function HeaderBar({
  leadingButton,
  title,
  children,
}: HeaderBarProps): ReactNode {
  return (
    <View style={styles.header}>
      {leadingButton}
      {title !== undefined && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: spacing.lg,
  },
  title: {flex: 1},
});
