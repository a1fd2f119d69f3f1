import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {getErrorMessage, hasStatus} from '@sotto/lib/api/ApiError';
import type {Account, Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';
import {useToast} from '@sotto/lib/toasts/context';

import {useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';
import {useInvalidateQueries} from './useInvalidateQueries';

const availabilityKey = ['handleAvailability'];

export function useHandleAvailabilityQuery(
  handle: string | null,
): UseQueryResult<Schemas['HandleAvailability']> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...availabilityKey, handle],
    queryFn:
      handle === null
        ? skipToken
        : () => api.get('/handles/{handle}', {path: {handle}}),
    gcTime: 0,
  });
}

export function useClaimHandle(): UseMutationResult<Account, Error, string> {
  const {api} = useServices();
  const showToast = useToast();
  const invalidateAvailability = useInvalidateQueries(availabilityKey);
  return useExclusiveMutation({
    mutationFn: handle => api.post('/handles', {body: {handle}}),
    onSuccess: useCacheAccount(),
    onError(error) {
      // The refetched availability marks the field as taken.
      if (hasStatus(error, 409)) {
        invalidateAvailability();
      } else {
        showToast(getErrorMessage(error), 'error');
      }
    },
    meta: {isErrorToastDisabled: true},
  });
}
