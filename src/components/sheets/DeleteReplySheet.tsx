import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import type {Message} from '@sotto/lib/api/types';
import {useDeleteReply} from '@sotto/lib/queries/replies';
import {useToast} from '@sotto/lib/toasts/context';

import {ConfirmationSheet} from './ConfirmationSheet';

interface DeleteReplySheetProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteReplySheet({
  message,
  isOpen,
  onClose,
  onDeleted,
}: DeleteReplySheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const deleteReply = useDeleteReply(message);

  function handleDeleted(): void {
    showToast(t('reply.deleted'));
    onClose();
    onDeleted();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reply.deleteTitle')}
      description={t('reply.deleteDescription')}
      confirmLabel={t('reply.delete')}
      onConfirm={() =>
        deleteReply.mutate(undefined, {onSuccess: handleDeleted})
      }
      isLoading={deleteReply.isPending}
    />
  );
}
