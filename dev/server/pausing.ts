import {isFuture} from 'date-fns';

import type {Account} from '@sotto/lib/api/types';
import {getPauseEndTime} from '@sotto/lib/pause/durations';

type PauseFields = Pick<
  Account,
  'pauseDuration' | 'pausedIndefinite' | 'pausedUntil'
>;

export function getPauseFields(
  duration: Account['pauseDuration'],
): PauseFields {
  const endTime = duration && getPauseEndTime(duration, new Date());
  return {
    pauseDuration: duration,
    pausedIndefinite: duration === 'indefinite',
    pausedUntil: endTime?.toISOString() ?? null,
  };
}

export function isPaused({
  pausedIndefinite,
  pausedUntil,
}: PauseFields): boolean {
  return pausedIndefinite || (pausedUntil !== null && isFuture(pausedUntil));
}
