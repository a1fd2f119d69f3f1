import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {scaleFrame} from '@sotto/lib/stickers/canvas';
import type {StickerDesign} from '@sotto/lib/stickers/designs';
import type {StickerContent} from '@sotto/lib/stickers/stickerContent';
import {
  formatText,
  getMaxFontSize,
  getUnbreakableWords,
} from '@sotto/lib/stickers/textFit';
import {useTextFit} from '@sotto/lib/stickers/useTextFit';

import {DesignText} from './DesignText';

// In canvas units.
const CORNER_RADIUS = 18;
const PANEL_BORDER_WIDTH = 2;
const REPLY_MARGIN = 12;
const REPLY_PADDING = {horizontal: 14, vertical: 8};

interface StickerTextProps {
  design: StickerDesign;
  content: StickerContent;
  unitSize: number;
  onFitted?: () => void;
}

/** Fits the text once, on mount. Change the `key` to fit it again. */
export function StickerText({
  design,
  content,
  unitSize,
  onFitted,
}: StickerTextProps): ReactNode {
  const {fit, contentRef, wordsRef} = useTextFit(
    getMaxFontSize(design, content),
    unitSize,
  );
  const {layout, isFinal} = fit;
  const font = {design, fontSize: fit.fontSize * unitSize};
  const borderRadius = CORNER_RADIUS * unitSize;
  const paddingHorizontal =
    content.replyText === null ? 0 : REPLY_PADDING.horizontal * unitSize;
  const panelStyle = {
    borderWidth: PANEL_BORDER_WIDTH * unitSize,
    borderColor: design.textColor,
    borderRadius,
    backgroundColor: design.panelColor,
  };
  const replyStyle = {
    marginTop: REPLY_MARGIN * unitSize,
    paddingHorizontal,
    paddingVertical: REPLY_PADDING.vertical * unitSize,
    borderRadius,
    backgroundColor: design.textColor,
  };

  useEffect(() => {
    if (isFinal) {
      onFitted?.();
    }
  }, [isFinal, onFitted]);

  return (
    <>
      {layout.panelFrame && (
        <View
          style={[
            styles.frame,
            scaleFrame(layout.panelFrame, unitSize),
            panelStyle,
          ]}
        />
      )}
      <View style={[styles.frame, scaleFrame(layout.textFrame, unitSize)]}>
        <View ref={contentRef} style={styles.content}>
          <DesignText {...font} text={formatText(content.text, layout)} />
          {content.replyText !== null && (
            <View style={[styles.reply, replyStyle]}>
              <DesignText
                {...font}
                text={formatText(content.replyText, layout)}
                color={design.panelColor}
              />
            </View>
          )}
        </View>
      </View>
      {!isFinal && (
        <View ref={wordsRef} style={[styles.words, {paddingHorizontal}]}>
          <DesignText
            {...font}
            text={getUnbreakableWords(content).join('\n')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', justifyContent: 'center'},
  // Yoga clamps the text of an in-flow child to its parent's height, which would hide an overflow.
  content: {position: 'absolute', width: '100%'},
  reply: {maxWidth: '100%', alignSelf: 'center'},
  words: {position: 'absolute', opacity: 0},
});
