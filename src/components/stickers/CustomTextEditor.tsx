import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {CharacterCounter} from '@sotto/components/common/CharacterCounter';
import {TextField} from '@sotto/components/common/TextField';
import {findLengthError} from '@sotto/lib/forms/length';
import {MAX_MESSAGE_LENGTH} from '@sotto/lib/text';
import {spacing} from '@sotto/lib/themes';

interface CustomTextEditorProps {
  text: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
}

export function CustomTextEditor({
  text,
  onChangeText,
  onDone,
}: CustomTextEditorProps): ReactNode {
  const {t} = useTranslation();
  const lengthError = findLengthError(text, MAX_MESSAGE_LENGTH);

  return (
    <View style={styles.editor}>
      <TextField
        label={t('studio.content.title')}
        isLabelHidden
        placeholder={t('studio.editor.placeholder')}
        errorMessage={lengthError}
        counter={
          <CharacterCounter text={text} maxLength={MAX_MESSAGE_LENGTH} />
        }
        value={text}
        onChangeText={onChangeText}
        autoFocus
        multiline
        style={styles.input}
      />
      <Button
        label={t('studio.editor.done')}
        onPress={onDone}
        isDisabled={lengthError !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
  input: {
    height: 66,
    marginVertical: spacing.sm,
    paddingVertical: 0,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
