import {type UseMutationResult} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';

import {accountKey} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';
import {useInvalidateQueries} from './useInvalidateQueries';

export function useBlockSender(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: messageId =>
      api.post('/messages/{id}/block', {path: {id: messageId}}),
    onSuccess: useInvalidateQueries(accountKey),
  });
}

export function useUnblockAllSenders(): UseMutationResult<void, Error, void> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: () => api.delete('/blocks'),
    onSuccess: useInvalidateQueries(accountKey),
  });
}
