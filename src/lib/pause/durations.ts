import {addHours} from 'date-fns/addHours';

import type {Account} from '@sotto/lib/api/types';

export type PauseDuration = NonNullable<Account['pauseDuration']>;

export const PAUSE_DURATIONS: PauseDuration[] = [
  '1h',
  '6h',
  '24h',
  'indefinite',
];

const HOUR_COUNTS = {'1h': 1, '6h': 6, '24h': 24};

export function getPauseEndTime(
  duration: PauseDuration,
  startTime: Date,
): Date | null {
  return duration === 'indefinite'
    ? null
    : addHours(startTime, HOUR_COUNTS[duration]);
}
