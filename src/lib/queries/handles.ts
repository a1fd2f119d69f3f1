import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Account, Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';

import {useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';

export function useHandleAvailabilityQuery(
  handle: string | null,
): UseQueryResult<Schemas['HandleAvailability']> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn:
      handle === null
        ? skipToken
        : () => api.get('/handles/{handle}', {path: {handle}}),
    gcTime: 0,
  });
}

export function useClaimHandle(): UseMutationResult<Account, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: handle => api.post('/handles', {body: {handle}}),
    onSuccess: useCacheAccount(),
  });
}
