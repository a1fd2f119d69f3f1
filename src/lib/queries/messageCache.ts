import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';

import type {Message, Schemas} from '@sotto/lib/api/types';

export type MessageFilter = Schemas['InboxFilter'];
export type MessagePage = Schemas['MessagePage'];
export type MessagePages = InfiniteData<MessagePage>;

export interface MessageListParameters {
  filter: MessageFilter;
  query?: string;
}

export const messageKeys = {
  all: ['messages'],
  counts: ['messages', 'counts'],
  lists: ['messages', 'list'],
  list: (parameters: MessageListParameters): QueryKey => [
    'messages',
    'list',
    parameters,
  ],
  details: ['messages', 'detail'],
  detail: (id: string): QueryKey => ['messages', 'detail', id],
};

export function flattenPages(list: MessagePages | undefined): Message[] {
  return list?.pages.flatMap(page => page.items) ?? [];
}

export function findListedMessage(
  queryClient: QueryClient,
  id: string,
): Message | undefined {
  return queryClient
    .getQueriesData<MessagePages>({queryKey: messageKeys.lists})
    .flatMap(([, list]) => flattenPages(list))
    .find(message => message.id === id);
}

/** Replaces the start of the list with `newestPage`, up to the last message that both have. */
export function mergeNewestPage(
  list: MessagePages | undefined,
  newestPage: MessagePage,
): MessagePages {
  const [firstPage, ...olderPages] = list?.pages ?? [];
  const listedIds = firstPage?.items.map(message => message.id) ?? [];
  const newestIds = newestPage.items.map(message => message.id);
  const lastSharedId = newestIds.filter(id => listedIds.includes(id)).at(-1);
  const isWholeList = newestPage.nextCursor === null;

  // Without an overlap, messages could be missing between the two, so the list starts again.
  if (isWholeList || !list || !firstPage || lastSharedId === undefined) {
    return {pages: [newestPage], pageParams: [null]};
  }
  const items = [
    ...newestPage.items.slice(0, newestIds.indexOf(lastSharedId) + 1),
    ...firstPage.items.slice(listedIds.indexOf(lastSharedId) + 1),
  ];
  return {...list, pages: [{...firstPage, items}, ...olderPages]};
}

/** Restarts fetches in progress, whose results would overwrite a newer cache update. */
export function restartMessageFetches(queryClient: QueryClient): void {
  queryClient.invalidateQueries({
    queryKey: messageKeys.lists,
    fetchStatus: 'fetching',
  });
}

/** Applies a completed write to the cached lists, which avoids refetching every loaded page. */
export function updateListedMessages(
  queryClient: QueryClient,
  updateMessages: (messages: Message[]) => Message[],
  queryKey: QueryKey = messageKeys.lists,
): void {
  queryClient.setQueriesData<MessagePages>(
    {queryKey},
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: updateMessages(page.items),
        })),
      },
  );
  restartMessageFetches(queryClient);
  queryClient.invalidateQueries({queryKey: messageKeys.counts});
}

export async function cacheMessage(
  queryClient: QueryClient,
  message: Message,
): Promise<void> {
  await queryClient.cancelQueries({queryKey: messageKeys.detail(message.id)});
  queryClient.setQueryData(messageKeys.detail(message.id), message);
  updateListedMessages(queryClient, messages =>
    messages.map(listedMessage =>
      listedMessage.id === message.id ? message : listedMessage,
    ),
  );
}

export function removeListedMessages(
  queryClient: QueryClient,
  ids: string[],
  queryKey?: QueryKey,
): void {
  updateListedMessages(
    queryClient,
    messages => messages.filter(message => !ids.includes(message.id)),
    queryKey,
  );
}
