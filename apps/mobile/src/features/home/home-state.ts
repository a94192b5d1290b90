import { getDayAccess } from '@tendril/domain/access';
import type { PlanDay } from '@tendril/domain/records';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { describeUnlockTime } from '@/features/plan/describe-unlock-time';
import { hasGenerationFailed } from '@/features/plan/has-generation-failed';
import type { PlanWithDays } from '@/features/plan/use-plan-with-days';

/** `day` is the first day that is not completed. */
export type HomeState =
  | { kind: 'generating' | 'generationFailed' | 'finished' }
  | { kind: 'ready' | 'inProgress' | 'needsSubscription' | 'unlockPending'; day: PlanDay }
  | { kind: 'doneForToday'; day: PlanDay; unlockTime: string; needsSubscription: boolean };

export function getHomeState(
  { plan, days }: PlanWithDays,
  isSubscribed: boolean,
  now: Date,
): HomeState {
  if (hasGenerationFailed(plan, now)) return { kind: 'generationFailed' };
  if (plan.status === 'generating') return { kind: 'generating' };
  const day = days.find(({ state }) => state !== 'completed');
  if (!day) return { kind: 'finished' };

  const access = getDayAccess(plan, day, isSubscribed);
  const needsSubscription = access === 'needsSubscription';
  if (access === 'inProgress') return { kind: 'inProgress', day };
  if (day.state === 'locked' && plan.nextUnlockAt !== null && plan.nextUnlockAt > now) {
    const unlockTime = describeUnlockTime(plan, day.dayNumber, now);
    return { kind: 'doneForToday', day, unlockTime, needsSubscription };
  }
  if (needsSubscription) return { kind: 'needsSubscription', day };
  // The day is due, but only the server unlocks it, and the phone has not reached the server.
  return { kind: access === 'locked' ? 'unlockPending' : 'ready', day };
}

/** True when a whole calendar day of an active plan passed with no session started or completed. */
export function hasSkippedDay({ plan, days }: PlanWithDays, now: Date): boolean {
  const sessionTimes = days.map(({ startedAt, completedAt }) => completedAt ?? startedAt);
  const lastActiveAt = sessionTimes.findLast((time) => time !== null) ?? plan.startedAt;
  return plan.status === 'active' && differenceInCalendarDays(now, lastActiveAt) > 1;
}
