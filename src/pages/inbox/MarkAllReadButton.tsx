import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {IconButton} from '@sotto/components/common/IconButton';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  useMarkAllMessagesRead,
  useMessageCountsQuery,
} from '@sotto/lib/queries/messages';
import {useToast} from '@sotto/lib/toasts/context';

export function MarkAllReadButton(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unreadCount = useMessageCountsQuery().data?.unread;
  const markAllRead = useMarkAllMessagesRead();

  if (!unreadCount) {
    return null;
  }
  return (
    <IconButton
      label={t('inbox.markAllRead')}
      icon="check-all"
      hasBackground
      onPress={() =>
        markAllRead.mutate(undefined, {
          onSuccess: () => showToast(t('inbox.markedAllRead')),
        })
      }
      isDisabled={!isOnline || markAllRead.isPending}
    />
  );
}
