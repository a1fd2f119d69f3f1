import {type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Account} from '@sotto/lib/api/types';
import type {PauseDuration} from '@sotto/lib/pause/durations';
import {useServices} from '@sotto/lib/services/context';
import {useToast} from '@sotto/lib/toasts/context';

import {useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';

export function usePauseLink(): UseMutationResult<
  Account,
  Error,
  PauseDuration
> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: duration => api.put('/account/pause', {body: {duration}}),
    onSuccess: useCacheAccount(),
  });
}

export function useResumeLink(): UseMutationResult<Account, Error, void> {
  const {t} = useTranslation();
  const {api} = useServices();
  const cacheAccount = useCacheAccount();
  const showToast = useToast();
  return useExclusiveMutation({
    mutationFn: () => api.delete('/account/pause'),
    async onSuccess(account) {
      await cacheAccount(account);
      showToast(t('pause.resumed'));
    },
  });
}
