import {useId} from 'react';

import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

/**
 * `useMutation` whose `mutate` does nothing while an earlier call is pending.
 * `isPending` only changes on the next render, which is too late for a double tap.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({...options, mutationKey});

  return {
    ...mutation,
    mutate(...parameters) {
      if (queryClient.isMutating({mutationKey}) === 0) {
        mutation.mutate(...parameters);
      }
    },
  };
}
