import type {ReactNode} from 'react';

import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {FormTextField} from '@sotto/components/common/FormTextField';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {WarningBanner} from '@sotto/components/common/WarningBanner';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useDeleteAccount} from '@sotto/lib/queries/accountData';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';

import {ExportDataRow} from './ExportDataRow';

const CONFIRMATION_WORD = 'DELETE';

const DELETED_ITEMS = [
  {name: 'messages', icon: 'message-off-outline'},
  {name: 'link', icon: 'link-variant-off'},
  {name: 'profile', icon: 'account-off-outline'},
] as const;

export function DeleteAccountPage(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {handle} = usePersonalLink();
  const deleteAccount = useDeleteAccount();
  const {control} = useForm({defaultValues: {confirmation: ''}});
  const confirmation = useWatch({control, name: 'confirmation'});
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen
      header={<StackHeader title={t('deleteAccount.title')} />}
      footer={
        <>
          <FormTextField
            control={control}
            name="confirmation"
            label={t('deleteAccount.label', {word: CONFIRMATION_WORD})}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <OfflineHint />
          <Button
            label={t('deleteAccount.submit')}
            variant="danger"
            onPress={deleteAccount.mutate}
            isDisabled={!isOnline || !isConfirmed}
            isLoading={deleteAccount.isPending}
          />
        </>
      }>
      <WarningBanner
        icon="alert-circle"
        title={t('deleteAccount.warning.title')}
        description={t('deleteAccount.warning.description')}
      />
      <RowGroup title={t('deleteAccount.itemsTitle')}>
        {DELETED_ITEMS.map(({name, icon}) => (
          <RowLayout
            key={name}
            icon={icon}
            label={t(`deleteAccount.items.${name}.label`)}
            description={t(`deleteAccount.items.${name}.description`, {handle})}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('deleteAccount.exportTitle')}>
        <ExportDataRow />
      </RowGroup>
    </Screen>
  );
}
