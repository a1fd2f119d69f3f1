import {useEffect, useState} from 'react';

import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import {isPast} from 'date-fns/isPast';

import {useAccount} from '@sotto/lib/queries/account';

import type {PauseDuration} from './durations';

interface ActivePause {
  duration: PauseDuration | null;
  /** Null for an indefinite pause. */
  endTime: Date | null;
}

/** Returns null while the link is open, and renders again when a timed pause expires. */
export function useActivePause(): ActivePause | null {
  const {pausedIndefinite, pausedUntil, pauseDuration} = useAccount();
  const [expiredEndTime, setExpiredEndTime] = useState<string>();

  useEffect(() => {
    if (pausedUntil === null) {
      return;
    }
    const timer = setTimeout(
      () => setExpiredEndTime(pausedUntil),
      differenceInMilliseconds(pausedUntil, new Date()),
    );
    return () => clearTimeout(timer);
  }, [pausedUntil]);

  if (pausedIndefinite) {
    return {duration: pauseDuration, endTime: null};
  }
  if (
    pausedUntil === null ||
    pausedUntil === expiredEndTime ||
    isPast(pausedUntil)
  ) {
    return null;
  }
  return {duration: pauseDuration, endTime: new Date(pausedUntil)};
}
