import { countRemainingMessages, hasAiConsent, hasSubscription } from '@tendril/domain/access';
import {
  FREE_MESSAGES_ON_CRISIS_DAY,
  MAX_AI_CALLS_PER_MINUTE,
  MAX_FREE_MODEL_CALLS_PER_DAY,
} from '@tendril/domain/limits';
import type { Profile, UsageCounter } from '@tendril/domain/records';

import { Refusal } from '../lib/refusal';

const RATE_WINDOW_MS = 60_000;

/** The rest of the daily limit is reserved for suggestions, at one for each free-chat reply. */
export const MAX_COUNTED_MODEL_CALLS = MAX_FREE_MODEL_CALLS_PER_DAY - FREE_MESSAGES_ON_CRISIS_DAY;

/** Everything that the limits depend on, at one instant. */
export interface Usage {
  profile: Pick<Profile, 'aiConsentVersion' | 'isSubscriber' | 'subscriptionExpiresAt'>;
  counter: Required<UsageCounter>;
  now: Date;
}

/** What one call takes from each limit. */
export interface UsageCost {
  modelCallCount: number;
  /** Messages taken from a free user's daily quota. */
  messageCount: number;
  countsTowardRate: boolean;
}

/** Screening ignores the rate limit, so that a burst of calls cannot hide a crisis. */
export const SCREENING_COST: UsageCost = {
  modelCallCount: 1,
  messageCount: 0,
  countsTowardRate: false,
};

export function createEmptyCounter(localDate: string): Usage['counter'] {
  return {
    id: localDate,
    messagesSent: 0,
    modelCallCount: 0,
    hasCrisis: false,
    recentCallTimesMs: [],
  };
}

function getCallTimesInWindow({ counter, now }: Usage): number[] {
  // The clocks of two instances differ, so a stored time can be in the future.
  return counter.recentCallTimesMs.filter(
    (timeMs) => Math.abs(now.getTime() - timeMs) < RATE_WINDOW_MS,
  );
}

export function findConsentRefusal(profile: Usage['profile']): Refusal | null {
  if (hasAiConsent(profile)) return null;
  return new Refusal('consentRequired', 'The profile has no current aiConsentVersion');
}

/** Returns why a call of `cost` is not allowed, or null when it is. */
export function findUsageRefusal(usage: Usage, cost: UsageCost): Refusal | null {
  const { profile, counter, now } = usage;
  const consentRefusal = findConsentRefusal(profile);
  if (consentRefusal) return consentRefusal;
  if (cost.messageCount > countRemainingMessages(counter)) {
    return new Refusal('messageQuotaExceeded', `No free messages remain on ${counter.id}`);
  }
  const modelCallCount = counter.modelCallCount + cost.modelCallCount;
  if (!hasSubscription(profile, now) && modelCallCount > MAX_COUNTED_MODEL_CALLS) {
    const message = `The limit is ${MAX_COUNTED_MODEL_CALLS} model calls a day`;
    return new Refusal('modelQuotaExceeded', message);
  }
  if (cost.countsTowardRate && getCallTimesInWindow(usage).length >= MAX_AI_CALLS_PER_MINUTE) {
    return new Refusal('rateLimited', `The limit is ${MAX_AI_CALLS_PER_MINUTE} calls a minute`);
  }
  return null;
}

/** Returns the counter after a call of `cost`. */
export function addUsage(usage: Usage, cost: UsageCost): Usage['counter'] {
  const { counter, now } = usage;
  const callTimesMs = getCallTimesInWindow(usage);
  return {
    ...counter,
    messagesSent: counter.messagesSent + cost.messageCount,
    modelCallCount: counter.modelCallCount + cost.modelCallCount,
    recentCallTimesMs: cost.countsTowardRate ? [...callTimesMs, now.getTime()] : callTimesMs,
  };
}
