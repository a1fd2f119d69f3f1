import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Logo} from './Logo';
import {Text} from './Text';

export function Wordmark(): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.wordmark}>
      <Logo size={26} color="accentText" />
      <Text variant="title">{t('common.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
