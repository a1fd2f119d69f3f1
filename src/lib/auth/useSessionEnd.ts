import {useEffect, useEffectEvent} from 'react';

import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useServices} from '@sotto/lib/services/context';
import type {SessionEndReason} from '@sotto/lib/services/network';

/** Calls `onEnd` when the server ends the session. `reason` is null when it only refuses the token. */
export function useSessionEnd(
  onEnd: (reason: SessionEndReason | null) => void,
): void {
  const {api} = useServices();
  const handleUnauthorized = useEffectEvent(() => onEnd(null));

  useLiveEvent('session:ended', ({reason}) => onEnd(reason));
  useLiveEvent('unauthorized', () => onEnd(null));
  useEffect(
    () =>
      api.subscribeToErrors(error => {
        if (error.status === 401) {
          handleUnauthorized();
        }
      }),
    [api],
  );
}
