import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {G, Rect, Svg} from 'react-native-svg';

import type {ThemeColors} from '@sotto/lib/themes';

const ROW_OFFSETS = [36, 72, 108];

interface ThemePreviewProps {
  colors: ThemeColors;
}

/** A thumbnail of the Inbox in `colors`. */
export function ThemePreview({colors}: ThemePreviewProps): ReactNode {
  return (
    <View style={[styles.thumbnail, {backgroundColor: colors.canvas}]}>
      <Svg width="100%" height="100%" viewBox="0 0 150 150">
        <Rect x={12} y={15} width={46} height={10} rx={5} fill={colors.text} />
        {ROW_OFFSETS.map((offset, index) => (
          <G key={offset} transform={`translate(12 ${offset})`}>
            <Rect width={126} height={30} rx={10} fill={colors.surface} />
            <Rect
              x={6}
              y={6}
              width={18}
              height={18}
              rx={6}
              fill={index === 0 ? colors.accent : colors.border}
            />
            <Rect
              x={31}
              y={8}
              width={78}
              height={5}
              rx={2.5}
              fill={colors.textMuted}
            />
            <Rect
              x={31}
              y={17}
              width={44}
              height={5}
              rx={2.5}
              fill={colors.border}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {aspectRatio: 1},
});
