import { hasSubscription } from '@tendril/domain/access';
import { getDayId } from '@tendril/domain/ids';
import type { Plan, PlanDay, Profile } from '@tendril/domain/records';
import { canUnlockDay, hasUnlockTimePassed } from '@tendril/domain/unlocking';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { getDaysCollection, getProfileRef, getUserCollection } from '../lib/user-refs';

/** The documents that expiry and unlocking read and write. */
interface AccessState {
  profile: Profile;
  /** Absent unless the current plan is active. */
  plan?: Plan;
  /** The plan's first uncompleted day. */
  nextDay?: PlanDay;
}

export function getNextDayRef(
  firestore: Firestore,
  uid: string,
  plan: Plan,
): DocumentReference<PlanDay> {
  const dayId = getDayId(plan.id, plan.completedDayCount + 1);
  return getDaysCollection({ firestore, uid }, plan.id).doc(dayId);
}

export async function readAccessState(
  transaction: Transaction,
  firestore: Firestore,
  profile: Profile,
): Promise<AccessState> {
  if (profile.currentPlanId === null) return { profile };
  const plans = getUserCollection({ firestore, uid: profile.id }, 'plans');
  const plan = (await transaction.get(plans.doc(profile.currentPlanId))).data();
  if (plan?.status !== 'active') return { profile };
  const nextDay = (await transaction.get(getNextDayRef(firestore, profile.id, plan))).data();
  return { profile, plan, nextDay };
}

/** Ends an expired subscription and unlocks a due day. Writes nothing when neither applies. */
export function applyAccessRules(
  transaction: Transaction,
  firestore: Firestore,
  { profile, plan, nextDay }: AccessState,
  now: Date,
): void {
  const scope = { firestore, uid: profile.id };
  if (profile.isSubscriber && !hasSubscription(profile, now)) {
    transaction.update(getProfileRef(scope), { isSubscriber: false });
  }
  if (!plan) return;
  // Cleared for free users too, which takes their plans out of the query of `unlockDays`.
  if (hasUnlockTimePassed(plan, now)) {
    transaction.update(getUserCollection(scope, 'plans').doc(plan.id), { nextUnlockAt: null });
  }
  if (nextDay && canUnlockDay(profile, plan, nextDay, now)) {
    const nextDayRef = getNextDayRef(firestore, profile.id, plan);
    transaction.update(nextDayRef, { state: 'available', unlockedAt: now });
  }
}
