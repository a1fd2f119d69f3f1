import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {isRightToLeft} from '@sotto/lib/text';
import {
  type TextVariant,
  type ThemeColors,
  typography,
  useTheme,
} from '@sotto/lib/themes';

/** Large type scales less than body text, as the systems' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  code: 1.2,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'center';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const {colors} = useTheme();
  // Android aligns text by the app's direction, not by the text's own.
  const defaultAlign =
    typeof props.children === 'string' && isRightToLeft(props.children)
      ? 'right'
      : undefined;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align ?? defaultAlign},
        style,
      ]}
      {...props}
    />
  );
}
