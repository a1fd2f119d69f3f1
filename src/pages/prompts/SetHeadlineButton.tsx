import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {CompactButton} from '@sotto/components/common/CompactButton';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount, useUpdateAccount} from '@sotto/lib/queries/account';
import {brandColors} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

interface SetHeadlineButtonProps {
  text: string;
}

/** Makes `text` the headline of the owner's send page. */
export function SetHeadlineButton({text}: SetHeadlineButtonProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isCurrentHeadline = useAccount().sendPageHeadline === text;
  const {mutate: updateAccount, isPending} = useUpdateAccount();

  function saveHeadline(): void {
    updateAccount(
      {sendPageHeadline: text},
      {onSuccess: () => showToast(t('prompts.headline.saved'))},
    );
  }

  return (
    <CompactButton
      label={t(
        isCurrentHeadline ? 'prompts.headline.current' : 'prompts.headline.set',
      )}
      icon={isCurrentHeadline ? 'check' : 'pin-outline'}
      color="onAccent"
      backgroundColor={brandColors.translucentSurface}
      isDisabled={!isOnline || isCurrentHeadline}
      isLoading={isPending}
      onPress={saveHeadline}
    />
  );
}
