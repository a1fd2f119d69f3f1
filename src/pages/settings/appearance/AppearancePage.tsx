import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';
import {spacing, type ThemePreference} from '@sotto/lib/themes';

import {ThemeOption} from './ThemeOption';

const THEME_PREFERENCES: ThemePreference[] = [
  'system',
  'light',
  'dark',
  'black',
];

export function AppearancePage(): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen header={<StackHeader title={t('appearance.title')} />}>
      <Text color="textMuted">{t('appearance.description')}</Text>
      <View role="radiogroup" style={styles.grid}>
        {THEME_PREFERENCES.map(preference => (
          <ThemeOption key={preference} preference={preference} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
