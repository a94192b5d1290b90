import { getDayAccess, hasSubscription } from './access';
import { PLAN_DAY_COUNT } from './limits';
import type { Plan, PlanDay, Profile } from './records';
import { getNextMidnight } from './time';

type PlanProgress = Pick<Plan, 'status' | 'completedDayCount' | 'nextUnlockAt'>;

/** The plan's progress once `dayNumber` is completed at `now` in `timeZone`. */
export function getProgressAfterDay(dayNumber: number, now: Date, timeZone: string): PlanProgress {
  const isLastDay = dayNumber === PLAN_DAY_COUNT;
  return {
    status: isLastDay ? 'finished' : 'active',
    completedDayCount: dayNumber,
    nextUnlockAt: isLastDay ? null : getNextMidnight(now, timeZone),
  };
}

export function hasUnlockTimePassed(plan: Pick<Plan, 'nextUnlockAt'>, now: Date): boolean {
  return plan.nextUnlockAt !== null && plan.nextUnlockAt <= now;
}

/** A locked next day with no `nextUnlockAt` is already due, and waits only for a subscription. */
export function canUnlockDay(
  profile: Pick<Profile, 'isSubscriber' | 'subscriptionExpiresAt'>,
  plan: Pick<Plan, 'planNumber' | 'nextUnlockAt'>,
  nextDay: Pick<PlanDay, 'dayNumber' | 'state' | 'startedAt'>,
  now: Date,
): boolean {
  const isDue = plan.nextUnlockAt === null || hasUnlockTimePassed(plan, now);
  return isDue && getDayAccess(plan, nextDay, hasSubscription(profile, now)) === 'locked';
}
