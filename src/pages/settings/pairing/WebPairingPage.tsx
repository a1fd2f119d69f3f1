import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';
import {spacing} from '@sotto/lib/themes';

import {PairingCodeCard} from './PairingCodeCard';
import {WebSessionList} from './WebSessionList';

export function WebPairingPage(): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen header={<StackHeader title={t('pairing.title')} />}>
      <PairingCodeCard />
      <Text variant="caption" color="textMuted" style={styles.description}>
        {t('pairing.description')}
      </Text>
      <WebSessionList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: {marginHorizontal: spacing.sm, marginBottom: spacing.sm},
});
