import {isFuture} from 'date-fns';

import type {Account} from '@sotto/lib/api/types';

import {getTimestamp} from './time';

const PAUSE_MINUTES = {'1h': 60, '6h': 6 * 60, '24h': 24 * 60};

type PauseFields = Pick<Account, 'pauseDuration' | 'pausedIndefinite' | 'pausedUntil'>;

export function getPauseFields(duration: Account['pauseDuration']): PauseFields {
  const isTimed = duration !== null && duration !== 'indefinite';
  return {
    pauseDuration: duration,
    pausedIndefinite: duration === 'indefinite',
    pausedUntil: isTimed ? getTimestamp(PAUSE_MINUTES[duration]) : null,
  };
}

export function isPaused({pausedIndefinite, pausedUntil}: PauseFields): boolean {
  return pausedIndefinite || (pausedUntil !== null && isFuture(pausedUntil));
}
