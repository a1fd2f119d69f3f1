import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {StickerOptions} from './Sticker';
import {StickerPager} from './StickerPager';
import type {DesignSelection} from '@sotto/lib/stickers/designs';
import {spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

const MIN_VISIBLE_HEIGHT = 48;

interface StickerPreviewProps
  extends DesignSelection, Omit<StickerOptions, 'design'> {
  /** The tool buttons beside the sticker. */
  children: ReactNode;
}

export function StickerPreview({
  children,
  ...pagerProps
}: StickerPreviewProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View
      testID="sticker-preview"
      onLayout={handleLayout}
      style={styles.preview}>
      <View style={StyleSheet.absoluteFill}>
        {size.height >= MIN_VISIBLE_HEIGHT && (
          <StickerPager key={size.width} pageSize={size} {...pagerProps} />
        )}
      </View>
      <View style={styles.tools}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1},
  tools: {position: 'absolute', top: 0, right: spacing.md, gap: spacing.md},
});
