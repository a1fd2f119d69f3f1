import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@sotto/lib/themes';

import {CodeCells} from './CodeCells';
import {ErrorText} from './ErrorText';
import {TextInput, type TextInputProps} from './TextInput';

interface CodeFieldProps extends TextInputProps {
  value: string;
  length: number;
  errorMessage?: string;
}

/** One transparent input over the cells, so that paste, autofill and screen readers work as usual. */
export function CodeField({
  length,
  errorMessage,
  ...props
}: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        <CodeCells
          code={props.value}
          length={length}
          isInvalid={errorMessage !== undefined}
          focusedIndex={isFocused ? props.value.length : undefined}
        />
        <TextInput
          caretHidden
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...props}
        />
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {width: '100%', opacity: 0.02, color: 'transparent'},
});
