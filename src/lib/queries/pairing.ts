import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {isAfter} from 'date-fns/isAfter';

import type {Schemas} from '@sotto/lib/api/types';
import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useServices} from '@sotto/lib/services/context';
import {useNow} from '@sotto/lib/time/useNow';

import {useExclusiveMutation} from './useExclusiveMutation';
import {useInvalidateQueries} from './useInvalidateQueries';

export type PairingCode = Schemas['PairingCode'];
export type WebSession = Schemas['WebSession'];

const webSessionsKey = ['webSessions'];

/** Lists the paired browsers, and updates as they are paired, revoked or expire. */
export function useWebSessionsQuery(): UseQueryResult<WebSession[]> {
  const {api} = useServices();
  const now = useNow();
  useLiveEvent('pairing:changed', useInvalidateQueries(webSessionsKey));

  return useQuery({
    queryKey: webSessionsKey,
    queryFn: () => api.get('/pair/sessions'),
    select: ({items}) => items.filter(({expiresAt}) => isAfter(expiresAt, now)),
    meta: {isPersisted: true},
  });
}

export function useCreatePairingCode(): UseMutationResult<
  PairingCode,
  Error,
  void
> {
  const {api} = useServices();
  return useMutation({
    mutationFn: () => api.post('/pair/code'),
    meta: {isErrorToastDisabled: true},
  });
}

export function useRevokeWebSession(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: id => api.delete('/pair/sessions/{id}', {path: {id}}),
    onSettled: useInvalidateQueries(webSessionsKey),
  });
}
