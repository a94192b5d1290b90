import { hasSubscription } from '@tendril/domain/access';
import type { Entitlement } from '@tendril/domain/callables';
import type { Profile } from '@tendril/domain/records';

import { applyAccessRules, readAccessState } from '../days/access-state';
import type { UserContext, VerifiedPurchase } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef } from '../lib/user-refs';

type EntitlementContext = Pick<UserContext, 'firestore' | 'clock' | 'uid'>;
type SubscriptionChanges = Partial<
  Pick<Profile, 'isSubscriber' | 'subscriptionPlanId' | 'subscriptionExpiresAt'>
>;

/** Writes the changes, expiry and unlocking in one transaction, so a due day opens with a purchase. */
function updateEntitlement(
  context: EntitlementContext,
  getChanges: (profile: Profile, now: Date) => SubscriptionChanges | null,
): Promise<Entitlement> {
  const { firestore, clock } = context;
  const profileRef = getProfileRef(context);
  return runTransaction(firestore, async (transaction) => {
    const storedProfile = requireProfile(await transaction.get(profileRef));
    const now = clock.getNow();
    const changes = getChanges(storedProfile, now);
    const profile = { ...storedProfile, ...changes };
    const state = await readAccessState(transaction, firestore, profile);
    if (changes) transaction.update(profileRef, changes);
    applyAccessRules(transaction, firestore, state, now);
    return {
      isSubscriber: hasSubscription(profile, now),
      planId: profile.subscriptionPlanId,
      expiresAtMs: profile.subscriptionExpiresAt?.getTime() ?? null,
    };
  });
}

export function refreshEntitlement(context: EntitlementContext): Promise<Entitlement> {
  return updateEntitlement(context, () => null);
}

/** Never shortens an entitlement, so receipts can arrive twice and in any order. */
export function grantEntitlement(
  context: EntitlementContext,
  { planId, expiresAt }: VerifiedPurchase,
): Promise<Entitlement> {
  return updateEntitlement(context, ({ subscriptionExpiresAt }, now) => {
    if (subscriptionExpiresAt !== null && subscriptionExpiresAt >= expiresAt) return null;
    return {
      isSubscriber: expiresAt > now,
      subscriptionPlanId: planId,
      subscriptionExpiresAt: expiresAt,
    };
  });
}

export function endEntitlement(context: EntitlementContext): Promise<Entitlement> {
  return updateEntitlement(context, (profile, now) =>
    hasSubscription(profile, now) ? { isSubscriber: false, subscriptionExpiresAt: now } : null,
  );
}
