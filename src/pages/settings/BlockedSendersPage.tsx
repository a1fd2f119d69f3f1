import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {BlockExplanation} from '@sotto/components/messages/BlockExplanation';
import {ConfirmationSheet} from '@sotto/components/sheets/ConfirmationSheet';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount} from '@sotto/lib/queries/account';
import {useUnblockAllSenders} from '@sotto/lib/queries/blocks';
import {useToast} from '@sotto/lib/toasts/context';

import {StatusCard} from './StatusCard';

export function BlockedSendersPage(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {blockedSenderCount} = useAccount();
  const unblockAllSenders = useUnblockAllSenders();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasBlockedSenders = blockedSenderCount > 0;

  function handleUnblocked(): void {
    showToast(t('blockedSenders.unblock.done'));
    setIsConfirming(false);
  }

  const footer = (
    <>
      <OfflineHint />
      <Button
        label={t('blockedSenders.unblock.label')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('blockedSenders.title')} />}
      footer={hasBlockedSenders && footer}>
      {hasBlockedSenders ? (
        <>
          <StatusCard
            variant="accent"
            icon="shield-check"
            title={t('blockedSenders.count', {count: blockedSenderCount})}
            description={t('blockedSenders.description')}
          />
          <BlockExplanation />
        </>
      ) : (
        <EmptyState
          icon="shield-check"
          title={t('blockedSenders.empty.title')}
          description={t('blockedSenders.empty.description')}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('blockedSenders.unblock.title')}
        description={t('blockedSenders.unblock.description')}
        confirmLabel={t('blockedSenders.unblock.confirm')}
        onConfirm={() =>
          unblockAllSenders.mutate(undefined, {onSuccess: handleUnblocked})
        }
        isLoading={unblockAllSenders.isPending}
      />
    </Screen>
  );
}
