import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useAccount} from '@sotto/lib/queries/account';
import {useProductQuery} from '@sotto/lib/queries/purchases';

/** Requires `services.billing`, which is null on iOS. */
export function RemoveAdsRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adsRemoved} = useAccount();
  const {data: product} = useProductQuery();

  return (
    <ActionRow
      icon="star-four-points-outline"
      label={t('removeAds.title')}
      value={adsRemoved ? t('removeAds.purchased') : product?.displayPrice}
      onPress={() => navigation.navigate('RemoveAds')}
    />
  );
}
