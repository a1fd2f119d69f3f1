import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CANVAS_ASPECT_RATIO} from '@sotto/lib/stickers/canvas';
import type {DesignSelection} from '@sotto/lib/stickers/designs';
import {spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

import type {StickerOptions} from './Sticker';
import {StickerPager} from './StickerPager';

const TOOLBAR_WIDTH = 68;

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
  const stickerWidth = Math.min(
    size.width - 2 * TOOLBAR_WIDTH,
    (size.height - spacing.sm) * CANVAS_ASPECT_RATIO,
  );
  const toolbarPosition = {
    top: (size.height - stickerWidth / CANVAS_ASPECT_RATIO) / 2,
    left: (size.width + stickerWidth) / 2,
  };

  return (
    <View
      testID="sticker-preview"
      onLayout={handleLayout}
      style={styles.preview}>
      {stickerWidth > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <StickerPager
            key={size.width}
            pageSize={size}
            stickerWidth={stickerWidth}
            {...pagerProps}
          />
          <View style={[styles.toolbar, toolbarPosition]}>{children}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1},
  toolbar: {
    position: 'absolute',
    width: TOOLBAR_WIDTH,
    alignItems: 'center',
    gap: spacing.md,
  },
});
