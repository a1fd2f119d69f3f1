import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Screen} from '@sotto/components/common/Screen';
import {Text} from '@sotto/components/common/Text';
import {Wordmark} from '@sotto/components/common/Wordmark';
import {sizes, spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

import {ExampleBubbles} from './ExampleBubbles';

export function WelcomePage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();

  return (
    <Screen
      header={
        <View style={styles.header}>
          <Wordmark />
        </View>
      }
      footer={
        <>
          <Button
            label={t('welcome.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label={t('welcome.signIn')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      <ExampleBubbles isCompact={isCompact} />
      <Text
        role="heading"
        variant="display"
        style={isCompact ? styles.compactTitle : styles.largeTitle}>
        {t('welcome.title')}
      </Text>
      <Text color="textMuted" style={isCompact && styles.compactDescription}>
        {t('welcome.description')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  compactTitle: {fontSize: 28, lineHeight: 31},
  compactDescription: {fontSize: 14, lineHeight: 20},
  largeTitle: {fontSize: 42, lineHeight: 45, letterSpacing: -1},
});
