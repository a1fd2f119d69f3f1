import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';
import {ErrorState} from '@sotto/components/common/ErrorState';
import {hasStatus} from '@sotto/lib/api/ApiError';

import {MessageCardSkeleton} from './MessageCardSkeleton';

interface MessagePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
  /** The next action when the message is gone. */
  children?: ReactNode;
}

/** Shown while a message is loading, was removed or failed to load. */
export function MessagePlaceholder({
  error,
  onRetry,
  children,
}: MessagePlaceholderProps): ReactNode {
  const {t} = useTranslation();

  if (hasStatus(error, 404)) {
    return (
      <EmptyState
        icon="message-off"
        title={t('message.notFound.title')}
        description={t('message.notFound.description')}>
        {children}
      </EmptyState>
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return <MessageCardSkeleton />;
}
