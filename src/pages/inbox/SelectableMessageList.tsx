import {type ReactElement, type ReactNode, useCallback, useState} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import {MessageList} from '@sotto/components/messages/MessageList';
import type {Message} from '@sotto/lib/api/types';
import {findListedMessage} from '@sotto/lib/queries/messageCache';
import type {MessageListQuery} from '@sotto/lib/queries/messages';

import {MessageActionSheets} from './MessageActionSheets';
import {MessageOptionsSheet} from './MessageOptionsSheet';
import type {MessageAction} from './useMessageActions';
import type {MessageSelection} from './useMessageSelection';

interface SelectableMessageListProps {
  query: MessageListQuery;
  selection: MessageSelection;
  emptyState: ReactElement;
  header?: ReactElement;
  isReplyShown?: boolean;
}

/** A message list in which a press opens or selects a message, and a long press shows its actions. */
export function SelectableMessageList({
  selection,
  ...listProps
}: SelectableMessageListProps): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [pressedMessage, setPressedMessage] = useState<Message>();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const [action, setAction] = useState<MessageAction | null>(null);

  const openMessage = useCallback(
    (messageId: string) => navigation.navigate('Message', {messageId}),
    [navigation],
  );
  const openOptions = useCallback(
    (messageId: string) => {
      setPressedMessage(findListedMessage(queryClient, messageId));
      setIsOptionsOpen(true);
    },
    [queryClient],
  );

  return (
    <>
      <MessageList
        {...listProps}
        isSelectable={selection.isActive}
        selectedIds={selection.ids}
        onPressMessage={
          selection.isActive ? selection.toggleMessage : openMessage
        }
        onLongPressMessage={selection.isActive ? undefined : openOptions}
      />
      {pressedMessage && (
        <>
          <MessageOptionsSheet
            message={pressedMessage}
            isOpen={isOptionsOpen}
            onClose={() => setIsOptionsOpen(false)}
            onSelect={() => selection.toggleMessage(pressedMessage.id)}
            onAction={setAction}
          />
          <MessageActionSheets
            key={pressedMessage.id}
            messageId={pressedMessage.id}
            action={action}
            onClose={() => setAction(null)}
          />
        </>
      )}
    </>
  );
}
