import type { Plan } from '@tendril/domain/records';
import { isSameDay } from 'date-fns/isSameDay';

/** Completes "Day 4 opens …" for a locked day, in the phone's time zone. */
export function describeUnlockTime(
  { completedDayCount, nextUnlockAt }: Pick<Plan, 'completedDayCount' | 'nextUnlockAt'>,
  dayNumber: number,
  now: Date,
): string {
  if (dayNumber > completedDayCount + 1) return `the day after you finish Day ${dayNumber - 1}`;
  if (nextUnlockAt === null || nextUnlockAt <= now) return 'as soon as Tendril connects';
  if (nextUnlockAt.getHours() === 0 && nextUnlockAt.getMinutes() === 0) return 'at midnight';

  // After travel, the stored midnight of the previous zone falls at another local time.
  const time = nextUnlockAt.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${isSameDay(nextUnlockAt, now) ? 'today' : 'tomorrow'} at ${time}`;
}
