import {
  AI_CONSENT_VERSION,
  FREE_DAY_COUNT,
  FREE_MESSAGES_ON_CRISIS_DAY,
  FREE_MESSAGES_PER_DAY,
} from './limits';
import type { Plan, PlanDay, Profile, UsageCounter } from './records';

export function hasAiConsent(profile: Pick<Profile, 'aiConsentVersion'>): boolean {
  return profile.aiConsentVersion === AI_CONSENT_VERSION;
}

/** `isSubscriber` is cleared only at the next sync, so the expiry instant decides. */
export function hasSubscription(
  profile: Pick<Profile, 'isSubscriber' | 'subscriptionExpiresAt'>,
  now: Date,
): boolean {
  const { isSubscriber, subscriptionExpiresAt } = profile;
  return isSubscriber && subscriptionExpiresAt !== null && subscriptionExpiresAt > now;
}

/** Free-chat messages that a free user may still send on the counter's local day. */
export function countRemainingMessages(
  counter: Pick<UsageCounter, 'messagesSent' | 'hasCrisis'> | null,
): number {
  const messageLimit = counter?.hasCrisis ? FREE_MESSAGES_ON_CRISIS_DAY : FREE_MESSAGES_PER_DAY;
  return Math.max(0, messageLimit - (counter?.messagesSent ?? 0));
}

export type DayAccess = 'completed' | 'inProgress' | 'ready' | 'needsSubscription' | 'locked';

export function getDayAccess(
  plan: Pick<Plan, 'planNumber'>,
  day: Pick<PlanDay, 'dayNumber' | 'state' | 'startedAt'>,
  isSubscribed: boolean,
): DayAccess {
  if (day.state === 'completed') return 'completed';
  // A started session can be finished after the subscription expires.
  if (day.startedAt !== null) return 'inProgress';
  const isFreeDay = plan.planNumber === 1 && day.dayNumber <= FREE_DAY_COUNT;
  if (!isFreeDay && !isSubscribed) return 'needsSubscription';
  return day.state === 'available' ? 'ready' : 'locked';
}
