import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from './Text';
import {sizes, spacing} from '@sotto/lib/themes';

interface TabHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({title, children}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: {flexGrow: 1},
});
