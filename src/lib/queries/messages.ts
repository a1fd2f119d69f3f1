import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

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

export function getMessageQueryOptions(
  api: ApiClient,
  id: string,
): UseQueryOptions<Message> {
  return {
    queryKey: messageKeys.detail(id),
    queryFn: () => api.get('/messages/{id}', {path: {id}}),
  };
}

export function useMessageQuery(id: string): UseQueryResult<Message> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    ...getMessageQueryOptions(api, id),
    initialData: () => findListedMessage(queryClient, id),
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
  return useMutation({
    mutationFn: () => api.post('/messages/mark-all-read'),
    onSuccess: () =>
      updateListedMessages(queryClient, messages =>
        messages.map(message => ({...message, read: true})),
      ),
  });
}

export function useDeleteMessages(): UseMutationResult<void, Error, string[]> {
  const {api, accountStore} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ids => api.post('/messages/bulk-delete', {body: {ids}}),
    onSuccess(_response, ids) {
      removeListedMessages(queryClient, ids);
      ids.forEach(id => deleteReplyDraft(accountStore, id));
    },
  });
}
