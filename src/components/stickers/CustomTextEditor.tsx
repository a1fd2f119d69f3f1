import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {TextField} from '@sotto/components/common/TextField';
import {countCharacters, MAX_MESSAGE_LENGTH} from '@sotto/lib/text';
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
  const lengths = {
    length: countCharacters(text),
    maxLength: MAX_MESSAGE_LENGTH,
  };
  const isTooLong = lengths.length > MAX_MESSAGE_LENGTH;

  return (
    <View style={styles.editor}>
      <TextField
        label={t('studio.content.kinds.custom')}
        placeholder={t('studio.editor.placeholder')}
        hint={t('studio.editor.counter', lengths)}
        errorMessage={
          isTooLong ? t('studio.editor.tooLong', lengths) : undefined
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
        isDisabled={isTooLong}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
  input: {height: 84, textAlignVertical: 'top'},
});
