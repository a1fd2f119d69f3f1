import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {ConfirmationSheet} from '@sotto/components/sheets/ConfirmationSheet';
import {useAccount} from '@sotto/lib/queries/account';
import {useSignOut} from '@sotto/lib/queries/auth';

export function SignOutRow(): ReactNode {
  const {t} = useTranslation();
  const {email} = useAccount();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionRow
        icon="logout"
        label={t('settings.signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOut.title')}
        description={t('settings.signOut.description', {email})}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={signOut.mutate}
        variant="primary"
        isLoading={signOut.isPending}
        isAvailableOffline
      />
    </>
  );
}
