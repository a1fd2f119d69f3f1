import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {Account} from '@sotto/lib/api/types';
import type {PauseDuration} from '@sotto/lib/pause/durations';
import {useServices} from '@sotto/lib/services/context';

import {useCacheAccount} from './account';

export function usePauseLink(): UseMutationResult<
  Account,
  Error,
  PauseDuration
> {
  const {api} = useServices();
  return useMutation({
    mutationFn: duration => api.put('/account/pause', {body: {duration}}),
    onSuccess: useCacheAccount(),
  });
}

export function useResumeLink(): UseMutationResult<Account, Error, void> {
  const {api} = useServices();
  return useMutation({
    mutationFn: () => api.delete('/account/pause'),
    onSuccess: useCacheAccount(),
  });
}
