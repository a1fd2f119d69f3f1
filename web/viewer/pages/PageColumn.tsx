import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '@sotto/lib/themes';

import {useViewerLayout} from '../useViewerLayout';

export interface PageColumnProps {
  maxWidth?: number;
  children: ReactNode;
}

/** Centers a page and aligns its header with the sidebar's wordmark. */
export function PageColumn({
  maxWidth = sizes.maxContentWidth,
  children,
}: PageColumnProps): ReactNode {
  const {hasSidebar} = useViewerLayout();

  return (
    <View style={[styles.column, hasSidebar && styles.insetColumn, {maxWidth}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, width: '100%', marginHorizontal: 'auto'},
  insetColumn: {paddingTop: spacing.lg, paddingHorizontal: spacing.xs},
});
