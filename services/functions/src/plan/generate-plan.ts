import type { CallableResponse } from '@tendril/domain/callables';
import type { Plan, PlanDay } from '@tendril/domain/records';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getDaysCollection, getProfileRef, getUserCollection } from '../lib/user-refs';
import { buildPlanDays } from './build-plan-days';
import { claimPlan } from './claim-plan';
import { loadPlanInput } from './load-plan-input';
import { requestPlanContent } from './request-plan-content';

/** Stores an attempt's result, unless a later attempt has taken over its lease. */
function commitAttempt(
  context: UserContext,
  claimedPlan: Plan,
  changes: Partial<Plan>,
  days: PlanDay[],
): Promise<Plan> {
  const planRef = getUserCollection(context, 'plans').doc(claimedPlan.id);
  return runTransaction(context.firestore, async (transaction) => {
    requireProfile(await transaction.get(getProfileRef(context)));
    const storedPlan = (await transaction.get(planRef)).data() ?? claimedPlan;
    const holdsLease =
      storedPlan.leaseExpiresAt?.getTime() === claimedPlan.leaseExpiresAt?.getTime();
    if (!holdsLease) return storedPlan;

    const plan = { ...claimedPlan, ...changes, leaseExpiresAt: null };
    transaction.set(planRef, plan);
    for (const day of days) transaction.set(getDaysCollection(context, plan.id).doc(day.id), day);
    return plan;
  });
}

/** When the model fails, the plan is stored as `failed` and the call fails too. */
export async function generatePlan(
  context: UserContext,
): Promise<CallableResponse<'generatePlan'>> {
  const claim = await claimPlan(context);
  const planId = claim.plan.id;
  if (!claim.isClaimed) return { planId, status: claim.plan.status };

  try {
    const content = await requestPlanContent(context.aiClient, await loadPlanInput(context, claim));
    const startedAt = context.clock.getNow();
    const changes = { status: 'active', title: content.title, startedAt } as const;
    const days = buildPlanDays(planId, content, startedAt);
    const { status } = await commitAttempt(context, claim.plan, changes, days);
    return { planId, status };
  } catch (error) {
    await commitAttempt(context, claim.plan, { status: 'failed' }, []);
    throw error;
  }
}
