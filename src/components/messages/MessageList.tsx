import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {FlatList, RefreshControl, ScrollView, StyleSheet} from 'react-native';

import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ErrorState} from '@sotto/components/common/ErrorState';
import type {Message} from '@sotto/lib/api/types';
import type {MessageListQuery} from '@sotto/lib/queries/messages';
import {spacing, useTheme} from '@sotto/lib/themes';
import {formatRelativeTime} from '@sotto/lib/time/format';
import {useNow} from '@sotto/lib/time/useNow';

import {MessageListFooter} from './MessageListFooter';
import {MessageListSkeleton} from './MessageListSkeleton';
import {MessageRow} from './MessageRow';
import {useAutoScroll} from './useAutoScroll';
import {useNewMessageCount} from './useNewMessageCount';

interface MessageListProps {
  query: MessageListQuery;
  emptyState: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Recycled rows are mounted out of order, which breaks a browser's Tab order. */
  isRecycled?: boolean;
  /** Adds each reply's first line to its row, since a search also matches replies. */
  isReplyShown?: boolean;
  /** Shows the rows as checkboxes. */
  isSelectable?: boolean;
  selectedIds?: string[];
  /** Both callbacks must be stable, or every row renders again. */
  onPressMessage: (id: string) => void;
  onLongPressMessage?: (id: string) => void;
}

export function MessageList({
  query,
  emptyState,
  header,
  isRecycled = true,
  isReplyShown = false,
  isSelectable = false,
  selectedIds = [],
  onPressMessage,
  onLongPressMessage,
}: MessageListProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const {
    data: messages,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = query;
  const newMessageCount = useNewMessageCount(messages);
  const autoScrollProps = useAutoScroll(messages?.[0]?.id);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The id of the last row when `onEndReached` last fired.
  const [reachedMessageId, setReachedMessageId] = useState<string>();
  const isAtEnd =
    messages?.length === 0 || reachedMessageId === messages?.at(-1)?.id;

  // Fetching a page during a refetch would cancel the refetch, so it waits.
  useEffect(() => {
    if (isAtEnd && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [isAtEnd, hasNextPage, isFetching, isError, fetchNextPage]);

  async function refreshMessages(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  const contentStyle = [
    styles.content,
    {paddingBottom: spacing.sm + insets.bottom},
  ];
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshMessages}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );

  function renderPlaceholder(): ReactNode {
    if (messages !== undefined && !hasNextPage) {
      return emptyState;
    }
    if (isError && !isFetching) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return <MessageListSkeleton rowCount={6} />;
  }

  if (!messages?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.placeholder]}>
        {header}
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  const listProps = {
    data: messages,
    keyExtractor: message => message.id,
    renderItem: ({item: message, index}: {item: Message; index: number}) => (
      <MessageRow
        id={message.id}
        text={message.text}
        timeLabel={formatRelativeTime(message.createdAt, now)}
        isRead={message.read}
        hasReply={message.reply !== null}
        replyPreview={isReplyShown ? message.reply?.text : undefined}
        isNew={index < newMessageCount && !message.read}
        isSelectable={isSelectable}
        isSelected={selectedIds.includes(message.id)}
        onPress={onPressMessage}
        onLongPress={onLongPressMessage}
      />
    ),
    ListHeaderComponent: header,
    ListFooterComponent: <MessageListFooter query={query} />,
    onEndReached: () => setReachedMessageId(messages.at(-1)?.id),
    onEndReachedThreshold: 1,
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: contentStyle,
  } satisfies FlashListProps<Message>;

  return isRecycled ? (
    <FlashList {...listProps} {...autoScrollProps} />
  ) : (
    <FlatList {...listProps} />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  placeholder: {flexGrow: 1},
});
