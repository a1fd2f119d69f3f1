import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CANVAS_ASPECT_RATIO,
  CANVAS_SIZE,
  useUnitSize,
} from '@sotto/lib/stickers/canvas';
import type {StickerDesign} from '@sotto/lib/stickers/designs';
import type {StickerContent} from '@sotto/lib/stickers/stickerContent';
import {useFontStatus} from '@sotto/lib/stickers/useFontStatus';

import {StickerArtwork} from './StickerArtwork';
import {StickerLinkLabel} from './StickerLinkLabel';
import {StickerText} from './StickerText';

export interface StickerOptions {
  design: StickerDesign;
  content: StickerContent;
  /** Null hides the link label. */
  link: string | null;
}

interface StickerProps extends StickerOptions {
  width: number;
  /** Called when the font has loaded and the text has its final size. */
  onReady?: () => void;
}

/**
 * The text is always laid out at the export's resolution and then scaled to `width`,
 * so a preview and its export have the same font size and line breaks.
 */
export function Sticker({
  design,
  content,
  link,
  width,
  onReady,
}: StickerProps): ReactNode {
  const unitSize = useUnitSize();
  const fontStatus = useFontStatus(design.fontFamily);
  const layerWidth = CANVAS_SIZE.width * unitSize;
  const layerStyle = {
    width: layerWidth,
    height: CANVAS_SIZE.height * unitSize,
    transform: [{scale: width / layerWidth}],
  };
  const textFitKey = JSON.stringify([design.id, content, unitSize, fontStatus]);

  return (
    <View
      style={[styles.sticker, {width, height: width / CANVAS_ASPECT_RATIO}]}>
      <StickerArtwork design={design} />
      <View style={[styles.textLayer, layerStyle]}>
        {fontStatus !== 'pending' && (
          <StickerText
            key={textFitKey}
            design={design}
            content={content}
            unitSize={unitSize}
            onFitted={onReady}
          />
        )}
        {link !== null && <StickerLinkLabel link={link} unitSize={unitSize} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {alignItems: 'center', justifyContent: 'center'},
  textLayer: {alignItems: 'center'},
});
