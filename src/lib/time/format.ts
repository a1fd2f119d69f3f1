import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {t} from 'i18next';

const NO_BREAK_SPACE = '\u00a0';

type DateValue = Date | string;

/** "9:41" or "9:41 AM", by the device's locale. */
export function formatClockTime(date: DateValue): string {
  return new Date(date)
    .toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    })
    .replace(' ', NO_BREAK_SPACE);
}

/** "Today", "Yesterday", "Tuesday", "Mar 4" or "Mar 4, 2026". */
function formatPastDay(date: DateValue, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount < 1) {
    return t('time.today');
  }
  if (dayCount === 1) {
    return t('time.yesterday');
  }
  if (dayCount < 7) {
    return format(date, 'EEEE');
  }
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today at 9:39". */
export function formatPastDateTime(date: DateValue, now: Date): string {
  return t('time.dayAndTime', {
    day: formatPastDay(date, now),
    time: formatClockTime(date),
  });
}

/** "Just now", "18 min ago", "3 h ago", and the day for anything before today. */
export function formatRelativeTime(date: DateValue, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) {
    return t('time.justNow');
  }
  if (minuteCount < 60) {
    return t('time.minutesAgo', {count: minuteCount});
  }
  if (differenceInCalendarDays(now, date) === 0) {
    return t('time.hoursAgo', {count: differenceInHours(now, date)});
  }
  return formatPastDay(date, now);
}
