import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {useDeleteMessages} from '@sotto/lib/queries/messages';
import {useToast} from '@sotto/lib/toasts/context';

import {ConfirmationSheet} from './ConfirmationSheet';

interface DeleteMessagesSheetProps {
  messageIds: string[];
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMessagesSheet({
  messageIds,
  isOpen,
  onClose,
  onDeleted,
}: DeleteMessagesSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const deleteMessages = useDeleteMessages();
  const count = messageIds.length;

  function handleDeleted(): void {
    showToast(t('deleteMessages.done', {count}));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('deleteMessages.title', {count})}
      description={t('deleteMessages.description', {count})}
      confirmLabel={t('deleteMessages.confirm', {count})}
      onConfirm={() =>
        deleteMessages.mutate(messageIds, {onSuccess: handleDeleted})
      }
      isLoading={deleteMessages.isPending}
    />
  );
}
