import {addHours} from 'date-fns/addHours';

import type {Schemas} from '@sotto/lib/api/types';

export type PauseDuration = Schemas['PauseDuration'];

export const PAUSE_DURATIONS: PauseDuration[] = [
  '1h',
  '6h',
  '24h',
  'indefinite',
];

const DURATION_HOURS = {'1h': 1, '6h': 6, '24h': 24};

export function getPauseEndTime(
  duration: PauseDuration,
  startTime: Date,
): Date | null {
  return duration === 'indefinite'
    ? null
    : addHours(startTime, DURATION_HOURS[duration]);
}
