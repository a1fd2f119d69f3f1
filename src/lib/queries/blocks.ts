import {type UseMutationResult, useQuery} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';

import {accountKey} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';
import {useInvalidateQueries} from './useInvalidateQueries';

export const blocksKey = ['blocks'];

/** True only for a message that a block was made from. The server can't link its sender's other messages. */
export function useIsSenderBlocked(messageId: string): boolean {
  const {api} = useServices();
  const {data: blocks} = useQuery({
    queryKey: blocksKey,
    queryFn: () => api.get('/blocks'),
    meta: {isPersisted: true},
  });
  return blocks?.items.some(block => block.messageId === messageId) ?? false;
}

export function useInvalidateBlocks(): () => Promise<unknown> {
  const invalidateBlocks = useInvalidateQueries(blocksKey);
  const invalidateAccount = useInvalidateQueries(accountKey);
  return () => Promise.all([invalidateBlocks(), invalidateAccount()]);
}

export function useBlockSender(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: messageId =>
      api.post('/messages/{id}/block', {path: {id: messageId}}),
    onSuccess: useInvalidateBlocks(),
  });
}

export function useUnblockAllSenders(): UseMutationResult<void, Error, void> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: () => api.delete('/blocks'),
    onSuccess: useInvalidateBlocks(),
  });
}
