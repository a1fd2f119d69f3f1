import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {BlockExplanation} from '@sotto/components/messages/BlockExplanation';
import {useBlockSender} from '@sotto/lib/queries/blocks';
import {useToast} from '@sotto/lib/toasts/context';

import {ConfirmationSheet} from './ConfirmationSheet';

interface BlockSenderSheetProps {
  messageId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockSenderSheet({
  messageId,
  isOpen,
  onClose,
}: BlockSenderSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const blockSender = useBlockSender();

  function handleBlocked(): void {
    showToast(t('block.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('block.title')}
      description={t('block.description')}
      confirmLabel={t('block.confirm')}
      onConfirm={() =>
        blockSender.mutate(messageId, {onSuccess: handleBlocked})
      }
      isLoading={blockSender.isPending}>
      <BlockExplanation />
    </ConfirmationSheet>
  );
}
