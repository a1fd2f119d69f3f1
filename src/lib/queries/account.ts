import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {ApiClient} from '@sotto/lib/api/client';
import type {Account, Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';

import {useExclusiveMutation} from './useExclusiveMutation';

export const accountKey = ['account'];

function getAccountQueryOptions(api: ApiClient): UseQueryOptions<Account> {
  return {
    queryKey: accountKey,
    queryFn: () => api.get('/account'),
    meta: {isPersisted: true},
  };
}

export function useAccountQuery(): UseQueryResult<Account> {
  const {api} = useServices();
  return useQuery(getAccountQueryOptions(api));
}

/** Returns the account on a signed-in screen. The root navigator loads it before showing one. */
export function useAccount(): Account {
  const {api} = useServices();
  const {data: account} = useQuery({
    ...getAccountQueryOptions(api),
    refetchOnMount: false,
  });
  if (account === undefined) {
    throw new Error('useAccount was called before the account query had data');
  }
  return account;
}

/** Returns a function that caches the account that a write responded with. */
export function useCacheAccount(): (account: Account) => Promise<void> {
  const queryClient = useQueryClient();
  return async account => {
    // A fetch that started before the write would overwrite it with older data.
    await queryClient.cancelQueries({queryKey: accountKey});
    queryClient.setQueryData(accountKey, account);
  };
}

export function useUpdateAccount(): UseMutationResult<
  Account,
  Error,
  Schemas['AccountUpdate']
> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: changes => api.patch('/account', {body: changes}),
    onSuccess: useCacheAccount(),
  });
}
