import type { Profile } from '@tendril/domain/records';

import type { UserContext } from '../dependencies';
import { runOptimisticTransaction } from '../lib/run-transaction';
import { chargeUsage, readUsage } from './usage-counter';
import { SCREENING_COST, type UsageCost } from './usage-limits';

function claimUsage(context: UserContext, cost: UsageCost): Promise<Profile> {
  return runOptimisticTransaction(context.firestore, async (transaction) => {
    const usage = await readUsage(context, transaction);
    chargeUsage(context, transaction, usage, cost);
    return usage.profile;
  });
}

/**
 * Counts one call of an AI-backed function that makes up to `modelCallCount` model requests.
 * Throws a `Refusal` without a profile or consent, and at the rate limit or the daily limit.
 */
export function claimAiCall(context: UserContext, modelCallCount = 1): Promise<Profile> {
  return claimUsage(context, { modelCallCount, messageCount: 0, countsTowardRate: true });
}

/** Like `claimAiCall` for one screening request, which the rate limit never refuses. */
export function claimScreeningCall(context: UserContext): Promise<Profile> {
  return claimUsage(context, SCREENING_COST);
}
