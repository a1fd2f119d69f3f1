import {isSameDay} from 'date-fns/isSameDay';
import {t} from 'i18next';

import {formatClockTime} from '@sotto/lib/time/format';

type PauseEndVariant = 'banner' | 'option' | 'row' | 'title';

/** Says when a pause ends. `endTime` is null for an indefinite pause, and at most 24 hours after `now`. */
export function formatPauseEnd(
  variant: PauseEndVariant,
  endTime: Date | null,
  now: Date,
): string {
  if (endTime === null) {
    return t(`pause.end.${variant}.indefinite`);
  }
  const day = isSameDay(endTime, now) ? 'today' : 'tomorrow';
  const time = formatClockTime(endTime);
  return t(`pause.end.${variant}.${day}`, {time});
}
