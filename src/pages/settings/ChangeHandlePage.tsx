import {type ReactNode, useState} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {StackHeader} from '@sotto/components/common/StackHeader';
import {WarningBanner} from '@sotto/components/common/WarningBanner';
import {HandleForm} from '@sotto/components/handles/HandleForm';
import {ConfirmationSheet} from '@sotto/components/sheets/ConfirmationSheet';
import {useClaimHandle} from '@sotto/lib/queries/handles';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';
import {formatLink} from '@sotto/lib/text';
import {useToast} from '@sotto/lib/toasts/context';

export function ChangeHandlePage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const claimHandle = useClaimHandle();
  // The sheet is still closing when the account receives its new link.
  const [oldLink] = useState(usePersonalLink().link);
  const [newHandle, setNewHandle] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(handle: string): void {
    setNewHandle(handle);
    setIsConfirming(true);
  }

  function changeHandle(): void {
    claimHandle.mutate(newHandle, {
      onSuccess() {
        showToast(t('changeHandle.done'));
        navigation.goBack();
      },
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <HandleForm
        header={<StackHeader title={t('changeHandle.title')} />}
        onSubmit={requestConfirmation}
        isSubmitting={claimHandle.isPending}>
        <WarningBanner
          icon="link-variant-off"
          title={t('changeHandle.warning.title')}
          description={t('changeHandle.warning.description')}
        />
      </HandleForm>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('changeHandle.confirmation.title', {handle: newHandle})}
        description={t('changeHandle.confirmation.description', {
          link: formatLink(oldLink),
        })}
        confirmLabel={t('changeHandle.confirmation.confirm')}
        onConfirm={changeHandle}
        variant="primary"
        isLoading={claimHandle.isPending}
      />
    </>
  );
}
