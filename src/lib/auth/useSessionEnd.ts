import {useEffect, useEffectEvent} from 'react';

import {useQueryClient} from '@tanstack/react-query';

import type {ApiError} from '@sotto/lib/api/ApiError';
import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useServices} from '@sotto/lib/services/context';
import type {SessionEndReason} from '@sotto/lib/services/network';

/** Calls `onEnd` when the server ends the session. `reason` is null when the server gives none. */
export function useSessionEnd(
  onEnd: (reason: SessionEndReason | null) => void,
): void {
  const {api} = useServices();
  const queryClient = useQueryClient();
  const handleError = useEffectEvent((error: ApiError) => {
    if (error.status === 401) {
      onEnd(error.code === 'session_expired' ? 'expired' : null);
    }
  });

  useLiveEvent('session:ended', ({reason}) => onEnd(reason));
  // A refused socket gets no error code, so a refetch obtains the 401.
  useLiveEvent('unauthorized', () => queryClient.invalidateQueries());
  useEffect(() => api.subscribeToErrors(error => handleError(error)), [api]);
}
