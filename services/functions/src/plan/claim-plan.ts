import { randomUUID } from 'node:crypto';

import { hasSubscription } from '@tendril/domain/access';
import { CALLABLE_TIMEOUT_SECONDS } from '@tendril/domain/callables';
import { getCheckInConversationId, INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import type { IntroAnswers, Plan, Profile } from '@tendril/domain/records';
import { addSeconds } from 'date-fns/addSeconds';
import type { Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { runOptimisticTransaction } from '../lib/run-transaction';
import { getProfileRef, getUserCollection } from '../lib/user-refs';
import { chargeUsage, readUsage } from '../usage/usage-counter';
import type { UsageCost } from '../usage/usage-limits';

// Bounds the list of earlier days in the prompt.
const RECENT_PLAN_COUNT = 4;

const PLAN_COST: UsageCost = {
  // The outline, and one request for each day.
  modelCallCount: 1 + PLAN_DAY_COUNT,
  messageCount: 0,
  countsTowardRate: true,
};

export interface PlanClaim {
  isClaimed: true;
  /** Its `leaseExpiresAt` identifies this attempt. */
  plan: Plan;
  profile: Profile;
  answers: IntroAnswers;
  earlierPlanIds: string[];
}

interface ExistingPlan {
  isClaimed: false;
  plan: Plan;
}

function isActiveOrLeased({ status, leaseExpiresAt }: Plan, now: Date): boolean {
  return status === 'active' || (leaseExpiresAt !== null && leaseExpiresAt > now);
}

async function readAnswers(
  context: UserContext,
  transaction: Transaction,
  previousPlan: Plan | undefined,
): Promise<IntroAnswers> {
  const answersId = previousPlan
    ? getCheckInConversationId(previousPlan.id)
    : INTRO_CONVERSATION_ID;
  const snapshot = await transaction.get(getUserCollection(context, 'introAnswers').doc(answersId));
  const answers = snapshot.data();
  if (!answers?.completedAt) {
    throw new Refusal('wrongState', `Conversation ${answersId} is not completed`);
  }
  return answers;
}

/**
 * Takes the lease on a new, failed or dead plan and counts its model calls. An active or generating
 * plan is left as it is, at no cost.
 */
export function claimPlan(context: UserContext): Promise<PlanClaim | ExistingPlan> {
  const plans = getUserCollection(context, 'plans');
  return runOptimisticTransaction(context.firestore, async (transaction) => {
    const usage = await readUsage(context, transaction);
    const { profile, now } = usage;
    const snapshot = await transaction.get(
      plans.orderBy('planNumber', 'desc').limit(RECENT_PLAN_COUNT),
    );
    const recentPlans = snapshot.docs.map((document) => document.data());
    const unfinishedPlan = recentPlans.find(({ status }) => status !== 'finished');
    if (unfinishedPlan && isActiveOrLeased(unfinishedPlan, now)) {
      return { isClaimed: false, plan: unfinishedPlan };
    }

    const earlierPlans = recentPlans.filter(({ status }) => status === 'finished');
    const [previousPlan] = earlierPlans;
    if (previousPlan && !hasSubscription(profile, now)) {
      throw new Refusal('subscriptionRequired', 'A plan after the first requires a subscription');
    }
    const answers = await readAnswers(context, transaction, previousPlan);
    chargeUsage(context, transaction, usage, PLAN_COST);

    const plan: Plan = {
      id: unfinishedPlan?.id ?? randomUUID(),
      planNumber: (previousPlan?.planNumber ?? 0) + 1,
      title: '',
      status: 'generating',
      startedAt: now,
      completedDayCount: 0,
      nextUnlockAt: null,
      leaseExpiresAt: addSeconds(now, CALLABLE_TIMEOUT_SECONDS.generatePlan),
    };
    transaction.set(plans.doc(plan.id), plan);
    transaction.update(getProfileRef(context), { currentPlanId: plan.id });
    const earlierPlanIds = earlierPlans.map(({ id }) => id);
    return { isClaimed: true, plan, profile, answers, earlierPlanIds };
  });
}
