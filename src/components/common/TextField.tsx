import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

import {ErrorText} from './ErrorText';
import {Text} from './Text';
import {TextInput, type TextInputProps} from './TextInput';

export interface TextFieldProps extends TextInputProps {
  /** Use where a title or the placeholder already names the field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Shown below the field, after the hint or error. */
  counter?: ReactNode;
}

export function TextField({
  isLabelHidden = false,
  errorMessage,
  hint,
  prefix,
  suffix,
  counter,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textMuted">
          {props.label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          hasError && styles.invalidFrame,
        ]}>
        {prefix}
        <TextInput
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {suffix}
      </View>
      {(hasError || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <ErrorText message={errorMessage} />
            {hint !== undefined && !hasError && (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: spacing.sm},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focusedFrame: {borderColor: colors.accentText},
  invalidFrame: {borderColor: colors.danger},
  footer: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
  input: {minHeight: sizes.button, paddingVertical: spacing.lg},
}));
