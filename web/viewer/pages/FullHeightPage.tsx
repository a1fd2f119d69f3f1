import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {PageColumn, type PageColumnProps} from './PageColumn';

/** For content that fills the window. It scrolls in a zoomed or landscape window that is too short. */
export function FullHeightPage(props: PageColumnProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PageColumn {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, minHeight: 450},
});
