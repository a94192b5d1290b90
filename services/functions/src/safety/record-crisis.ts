import type { CrisisCategory, Profile } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { getProfileRef, getUserCollection } from '../lib/user-refs';

// One message can pass both `screenCrisis` and `chatReply`, and the counter holds no identifier to
// deduplicate by. So a user's results within this interval count as one referral.
const REFERRAL_INTERVAL_MS = 60_000;

function isNewReferral({ lastCrisisAt }: Profile, now: Date): boolean {
  return lastCrisisAt === null || now.getTime() - lastCrisisAt.getTime() >= REFERRAL_INTERVAL_MS;
}

/** Only writes. `transaction` must have read `profile`, so that a deleted account stays deleted. */
export function recordCrisis(
  context: UserContext,
  transaction: Transaction,
  profile: Profile,
  category: CrisisCategory,
): void {
  const now = context.clock.getNow();
  transaction.update(getProfileRef(context), { lastCrisisAt: now });
  transaction.set(
    getUserCollection(context, 'usageCounters').doc(getLocalDate(now, profile.timezone)),
    // An increment of 0 creates a missing count and keeps an existing one.
    {
      hasCrisis: true,
      messagesSent: FieldValue.increment(0),
      modelCallCount: FieldValue.increment(0),
    },
    { merge: true },
  );

  if (!isNewReferral(profile, now)) return;
  const utcMonth = now.toISOString().slice(0, 'yyyy-MM'.length);
  transaction.set(
    context.firestore.collection('safetyCounters').doc(utcMonth),
    {
      referralCount: FieldValue.increment(1),
      countsByCategory: { [category]: FieldValue.increment(1) },
    },
    { merge: true },
  );
}
