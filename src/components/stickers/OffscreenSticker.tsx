import {type ReactNode, useCallback, useRef} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';

import {CANVAS_SIZE, useUnitSize} from '@sotto/lib/stickers/canvas';

import {Sticker, type StickerOptions} from './Sticker';

export interface OffscreenStickerProps {
  sticker: StickerOptions;
  onReady: (view: ViewInstance) => void;
}

/** An unscaled copy to capture, since a capture of the smaller preview would be blurred. */
export function OffscreenSticker({
  sticker,
  onReady,
}: OffscreenStickerProps): ReactNode {
  const viewRef = useRef<ViewInstance>(null);
  const width = CANVAS_SIZE.width * useUnitSize();

  // Native views are mounted after the commit that fitted the text, so wait one frame.
  const handleReady = useCallback(() => {
    requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
  }, [onReady]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={styles.offscreen}>
      <Sticker {...sticker} width={width} onReady={handleReady} />
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: {position: 'absolute', top: -10000, left: 0},
});
