import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import {spacing} from '@sotto/lib/themes';

export function NoMessagePane(): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.pane}>
      <Logo size={72} color="border" />
      <Text variant="title" align="center">
        {t('viewer.noSelection.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('viewer.noSelection.description')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {maxWidth: 280, alignItems: 'center', gap: spacing.md, margin: 'auto'},
});
