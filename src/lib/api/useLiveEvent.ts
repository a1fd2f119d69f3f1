import {useEffect, useEffectEvent} from 'react';

import {useServices} from '@sotto/lib/services/context';
import type {LiveEvents} from '@sotto/lib/services/network';

export function useLiveEvent<Name extends keyof LiveEvents>(
  eventName: Name,
  listener: (payload: LiveEvents[Name]) => void,
): void {
  const {liveUpdates} = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () => liveUpdates.subscribe(eventName, payload => handleEvent(payload)),
    [liveUpdates, eventName],
  );
}
