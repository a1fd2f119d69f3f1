import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '@sotto/lib/themes';

import {Text} from './Text';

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
