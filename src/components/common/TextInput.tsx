import type {ReactNode, Ref} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {createThemedStyles, typography, useTheme} from '@sotto/lib/themes';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInputInstance>;
}

/** A themed input with no frame. Its parent draws the frame and the focus state. */
export function TextInput({label, style, ...props}: TextInputProps): ReactNode {
  const styles = useStyles();
  const {colors, isDark} = useTheme();

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
