// Server only: `@date-fns/tz` needs `Intl` features that Hermes lacks.
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

function getOffsetMs(instantMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instantMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at ${instantMs} ms`);
  }
  return offsetMinutes * millisecondsInMinute;
}

/** The wall-clock time in `timeZone`, as the epoch milliseconds of the same reading in UTC. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The calendar date of `now` in `timeZone`, as `yyyy-MM-dd`. */
export function getLocalDate(now: Date, timeZone: string): string {
  return new Date(getWallClockMs(now.getTime(), timeZone)).toISOString().slice(0, 10);
}

/**
 * The first instant of the next calendar date in `timeZone`. Where daylight saving skips midnight
 * that is 01:00, and where it repeats midnight it is the earlier one.
 */
export function getNextMidnight(now: Date, timeZone: string): Date {
  const dayIndex = Math.floor(getWallClockMs(now.getTime(), timeZone) / millisecondsInDay);
  const wallClockMidnightMs = (dayIndex + 1) * millisecondsInDay;
  const atCurrentOffsetMs = wallClockMidnightMs - getOffsetMs(now.getTime(), timeZone);
  const atLaterOffsetMs = wallClockMidnightMs - getOffsetMs(atCurrentOffsetMs, timeZone);
  const candidatesMs = [atCurrentOffsetMs, atLaterOffsetMs].filter(
    (instantMs) => getWallClockMs(instantMs, timeZone) >= wallClockMidnightMs,
  );
  return new Date(Math.min(...candidatesMs));
}
