import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';

import {accountKey} from './account';

export function useBlockSender(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: messageId =>
      api.post('/messages/{id}/block', {path: {id: messageId}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: accountKey}),
  });
}

export function useUnblockAllSenders(): UseMutationResult<void, Error, void> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/blocks'),
    onSuccess: () => queryClient.invalidateQueries({queryKey: accountKey}),
  });
}
