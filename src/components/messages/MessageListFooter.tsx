import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Hint} from '@sotto/components/common/Hint';
import {TextButton} from '@sotto/components/common/TextButton';
import type {MessageListQuery} from '@sotto/lib/queries/messages';

import {MessageListSkeleton} from './MessageListSkeleton';

interface MessageListFooterProps {
  query: MessageListQuery;
}

export function MessageListFooter({query}: MessageListFooterProps): ReactNode {
  const {t} = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  if (query.isError && !query.isFetching) {
    return (
      <>
        <Hint icon="cloud-off-outline" text={t('inbox.loadMoreFailed')} />
        <TextButton label={t('common.retry')} onPress={query.fetchNextPage} />
      </>
    );
  }
  return <MessageListSkeleton rowCount={2} />;
}
