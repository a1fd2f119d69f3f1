import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {formatLink} from '@sotto/lib/text';
import {fonts} from '@sotto/lib/themes';

// In canvas units.
const LABEL_TOP = 474;
const MAX_FONT_SIZE = 14;
/** A longer link gets a proportionally smaller font. */
const MAX_FULL_SIZE_LENGTH = 32;

interface StickerLinkLabelProps {
  link: string;
  unitSize: number;
}

export function StickerLinkLabel({
  link,
  unitSize,
}: StickerLinkLabelProps): ReactNode {
  const label = formatLink(link);
  const fontSize =
    MAX_FONT_SIZE * Math.min(1, MAX_FULL_SIZE_LENGTH / label.length) * unitSize;
  const labelStyle = {
    marginTop: LABEL_TOP * unitSize,
    paddingHorizontal: fontSize * 1.2,
    paddingVertical: fontSize * 0.55,
    borderWidth: unitSize,
    borderRadius: fontSize * 1.3,
  };

  return (
    <View style={[styles.label, labelStyle]}>
      <Text
        allowFontScaling={false}
        style={[styles.text, {fontSize, lineHeight: fontSize * 1.4}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '90%', borderColor: '#3A444A', backgroundColor: '#101417'},
  text: {color: '#FFFFFF', fontFamily: fonts.semiBold, textAlign: 'center'},
});
