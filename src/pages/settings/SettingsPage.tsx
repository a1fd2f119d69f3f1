import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Screen} from '@sotto/components/common/Screen';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {NotificationsRow} from '@sotto/components/notifications/NotificationsRow';
import {useAccount} from '@sotto/lib/queries/account';
import {useFilterTermsQuery} from '@sotto/lib/queries/filterTerms';
import {usePhoneServices} from '@sotto/lib/services/context';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';
import {useTheme} from '@sotto/lib/themes';

import {ExportDataRow} from './ExportDataRow';
import {WebPairingRow} from './pairing/WebPairingRow';
import {PauseRow} from './pause/PauseRow';
import {RemoveAdsRow} from './removeAds/RemoveAdsRow';
import {SignOutRow} from './SignOutRow';

export function SettingsPage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = usePhoneServices();
  const {preference} = useTheme();
  const {blockedSenderCount} = useAccount();
  const {handle} = usePersonalLink();
  const {data: filterTerms} = useFilterTermsQuery();

  return (
    <Screen
      header={<TabHeader title={t('settings.title')} />}
      offlineDetail={t('settings.offlineDetail')}>
      <RowGroup title={t('settings.groups.link')}>
        <ActionRow
          icon="at"
          label={t('handle.label')}
          value={handle}
          onPress={() => navigation.navigate('ChangeHandle')}
        />
        <ActionRow
          icon="filter-outline"
          label={t('filteredWords.title')}
          value={filterTerms?.length.toString()}
          onPress={() => navigation.navigate('FilteredWords')}
        />
        <PauseRow />
        <ActionRow
          icon="cancel"
          label={t('blockedSenders.title')}
          value={blockedSenderCount.toString()}
          onPress={() => navigation.navigate('BlockedSenders')}
        />
        <WebPairingRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.app')}>
        <NotificationsRow />
        <ActionRow
          icon="palette-outline"
          label={t('appearance.title')}
          value={t(`appearance.themes.${preference}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        {billing && <RemoveAdsRow />}
        <ActionRow
          icon="information-outline"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup title={t('settings.groups.account')}>
        <ExportDataRow />
        <SignOutRow />
        <ActionRow
          icon="trash-can-outline"
          label={t('deleteAccount.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
