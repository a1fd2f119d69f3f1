import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {useAccount} from '@sotto/lib/queries/account';

import {PurchaseControls} from './PurchaseControls';
import {RemoveAdsOffer} from './RemoveAdsOffer';

export function RemoveAdsPage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adsRemoved} = useAccount();
  const header = <StackHeader title={t('removeAds.title')} />;

  if (adsRemoved) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check-decagram"
          title={t('removeAds.owned.title')}
          description={t('removeAds.owned.description')}>
          <Button
            label={t('removeAds.owned.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<PurchaseControls />}>
      <RemoveAdsOffer />
    </Screen>
  );
}
