import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useWebSessionsQuery} from '@sotto/lib/queries/pairing';

export function WebPairingRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: sessions} = useWebSessionsQuery();

  return (
    <ActionRow
      icon="laptop"
      label={t('pairing.title')}
      value={sessions && t('pairing.browserCount', {count: sessions.length})}
      onPress={() => navigation.navigate('WebPairing')}
    />
  );
}
