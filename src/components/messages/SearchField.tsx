import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {FieldButton} from '@sotto/components/common/FieldButton';
import {Icon} from '@sotto/components/common/Icon';
import {TextField} from '@sotto/components/common/TextField';
import {MAX_MESSAGE_LENGTH} from '@sotto/lib/text';
import {sizes, spacing} from '@sotto/lib/themes';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.field}>
      <TextField
        role="searchbox"
        label={t('search.label')}
        isLabelHidden
        placeholder={t('search.placeholder')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_MESSAGE_LENGTH}
        autoFocus={value === ''}
        autoCapitalize="none"
        enterKeyHint="search"
        prefix={<Icon name="magnify" size={20} color="textMuted" />}
        suffix={
          value !== '' && (
            <FieldButton
              label={t('search.clear')}
              icon="close"
              onPress={() => onChangeText('')}
            />
          )
        }
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
  input: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
