import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';
import {ErrorState} from '@sotto/components/common/ErrorState';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {hasStatus} from '@sotto/lib/api/ApiError';
import {radii} from '@sotto/lib/themes';

import {MESSAGE_CARD_MIN_HEIGHT} from './MessageCard';

interface MessagePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown while a message is loading, was removed or failed to load. */
export function MessagePlaceholder({
  error,
  onRetry,
}: MessagePlaceholderProps): ReactNode {
  const {t} = useTranslation();

  if (hasStatus(error, 404)) {
    return (
      <EmptyState
        icon="message-off"
        title={t('message.notFound.title')}
        description={t('message.notFound.description')}
      />
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock
        height={MESSAGE_CARD_MIN_HEIGHT}
        borderRadius={radii.sheet}
      />
    </Skeleton>
  );
}
