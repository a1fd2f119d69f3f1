import type {ReactElement, ReactNode} from 'react';

import {MessageList} from '@sotto/components/messages/MessageList';
import type {MessageListParameters} from '@sotto/lib/queries/messageCache';
import {useMessageListQuery} from '@sotto/lib/queries/messages';

import {useInboxRoute} from './useInboxRoute';

interface ReadOnlyMessageListProps {
  parameters: MessageListParameters;
  emptyState: ReactElement;
}

export function ReadOnlyMessageList({
  parameters,
  emptyState,
}: ReadOnlyMessageListProps): ReactNode {
  const {messageId, openMessage} = useInboxRoute();
  const query = useMessageListQuery(parameters);

  return (
    <MessageList
      query={query}
      isRecycled={false}
      isReplyShown={parameters.query !== undefined}
      emptyState={emptyState}
      selectedIds={messageId ? [messageId] : []}
      onPressMessage={openMessage}
    />
  );
}
