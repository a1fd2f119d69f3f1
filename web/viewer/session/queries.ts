import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useExclusiveMutation} from '@sotto/lib/queries/useExclusiveMutation';
import {useServices} from '@sotto/lib/services/context';

export type ViewerProfile = Schemas['ViewerProfile'];
export type WebAuthentication = Schemas['WebAuthentication'];

export const profileKey = ['profile'];

const SESSION_CHECK_INTERVAL_MS = 5000;

/** Polls, so that an ended session is noticed also on a network that blocks WebSockets. */
export function useProfileQuery(): UseQueryResult<ViewerProfile> {
  const {api} = useServices();
  return useQuery({
    queryKey: profileKey,
    queryFn: () => api.get('/pair/profile'),
    refetchInterval: ({state}) =>
      state.status === 'success' && SESSION_CHECK_INTERVAL_MS,
  });
}

export function useRedeemPairingCode(
  onSuccess: (authentication: WebAuthentication) => void,
): UseMutationResult<WebAuthentication, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: code => api.post('/pair/redeem', {body: {code}}),
    onSuccess,
    meta: {isErrorToastDisabled: true},
  });
}
