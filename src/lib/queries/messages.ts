import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {hasStatus} from '@sotto/lib/api/ApiError';
import type {ApiClient} from '@sotto/lib/api/client';
import type {Message, Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';
import {deleteReplyDraft} from '@sotto/lib/storage/replyDrafts';

import {
  cacheMessage,
  findListedMessage,
  flattenPages,
  messageKeys,
  type MessageListParameters,
  type MessagePage,
  removeListedMessages,
  updateListedMessages,
} from './messageCache';
import {useExclusiveMutation} from './useExclusiveMutation';

export type MessageListQuery = UseInfiniteQueryResult<Message[]>;

export function fetchMessagePage(
  api: ApiClient,
  parameters: MessageListParameters,
  cursor: string | null,
): Promise<MessagePage> {
  return api.get('/messages', {
    query: {...parameters, cursor: cursor ?? undefined},
  });
}

export function useMessageListQuery(
  parameters: MessageListParameters,
): MessageListQuery {
  const {api} = useServices();
  const isSearch = parameters.query !== undefined;

  return useInfiniteQuery({
    queryKey: messageKeys.list(parameters),
    queryFn: ({pageParam}) => fetchMessagePage(api, parameters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    ...(isSearch ? {gcTime: 0} : {meta: {isPersisted: true}}),
  });
}

export function useMessageCountsQuery(): UseQueryResult<
  Schemas['MessageCounts']
> {
  const {api} = useServices();
  return useQuery({
    queryKey: messageKeys.counts,
    queryFn: () => api.get('/messages/counts'),
    meta: {isPersisted: true},
  });
}

/** Requests nothing when `id` is omitted. */
export function useMessageQuery(id: string = ''): UseQueryResult<Message> {
  const {api} = useServices();
  const queryClient = useQueryClient();

  async function fetchMessage(): Promise<Message> {
    try {
      return await api.get('/messages/{id}', {path: {id}});
    } catch (error) {
      if (hasStatus(error, 404)) {
        removeListedMessages(queryClient, [id]);
      }
      throw error;
    }
  }

  return useQuery({
    queryKey: messageKeys.detail(id),
    queryFn: fetchMessage,
    initialData: () => findListedMessage(queryClient, id),
    enabled: id !== '',
    gcTime: 0,
  });
}

export function useMarkMessageRead(): UseMutationResult<
  Message,
  Error,
  string
> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id =>
      api.patch('/messages/{id}', {path: {id}, body: {read: true}}),
    onSuccess: message => cacheMessage(queryClient, message),
    meta: {isErrorToastDisabled: true},
  });
}

export function useMarkAllMessagesRead(): UseMutationResult<void, Error, void> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: () => api.post('/messages/mark-all-read'),
    onSuccess: () =>
      updateListedMessages(queryClient, messages =>
        messages.map(message => ({...message, read: true})),
      ),
  });
}

/** Returns a function that removes deleted or reported messages, and their drafts, from this device. */
export function useEvictMessages(): (ids: string[]) => void {
  const {accountStore} = useServices();
  const queryClient = useQueryClient();
  return ids => {
    removeListedMessages(queryClient, ids);
    for (const id of ids) {
      deleteReplyDraft(accountStore, id);
      queryClient.invalidateQueries({queryKey: messageKeys.detail(id)});
    }
  };
}

export function useDeleteMessages(): UseMutationResult<void, Error, string[]> {
  const {api} = useServices();
  const evictMessages = useEvictMessages();
  return useExclusiveMutation({
    mutationFn: ids => api.post('/messages/bulk-delete', {body: {ids}}),
    onSuccess: (_response, ids) => evictMessages(ids),
  });
}
