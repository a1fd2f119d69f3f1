import {addMinutes, isPast} from 'date-fns';

/** Returns the ISO 8601 time that is `offsetMinutes` after now. */
export function getTimestamp(offsetMinutes: number = 0): string {
  return addMinutes(new Date(), offsetMinutes).toISOString();
}

export function hasExpired({expiresAt}: {expiresAt: string}): boolean {
  return isPast(expiresAt);
}
