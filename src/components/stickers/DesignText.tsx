import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';

import type {StickerDesign} from '@sotto/lib/stickers/designs';

interface DesignTextProps {
  design: StickerDesign;
  text: string;
  fontSize: number;
  color?: string;
}

/** Text in a design's typeface, at a size that ignores the system's text size. */
export function DesignText({
  design,
  text,
  fontSize,
  color = design.textColor,
}: DesignTextProps): ReactNode {
  // Android and iOS clip glyphs at the view's bounds, and display faces overhang their lines.
  const overhang = fontSize / 2;
  const fontStyle = {
    color,
    fontFamily: design.fontFamily,
    fontSize,
    lineHeight: fontSize * design.lineHeightRatio,
    marginVertical: -overhang,
    paddingVertical: overhang,
  };

  return (
    <Text allowFontScaling={false} style={[styles.text, fontStyle]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {textAlign: 'center'},
});
