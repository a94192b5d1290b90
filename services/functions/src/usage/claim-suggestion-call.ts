import type { Message, Profile } from '@tendril/domain/records';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runOptimisticTransaction } from '../lib/run-transaction';
import { getProfileRef } from '../lib/user-refs';
import { findConsentRefusal } from './usage-limits';

/**
 * Claims a reply's one suggestion request, or returns null. The usage counter is not touched, so
 * suggestions never cause a message's refusal. The limits on messages bound them instead.
 */
export function claimSuggestionCall(
  context: UserContext,
  replyRef: DocumentReference<Message>,
): Promise<Profile | null> {
  return runOptimisticTransaction(context.firestore, async (transaction) => {
    const [profileSnapshot, replySnapshot] = await Promise.all([
      transaction.get(getProfileRef(context)),
      replyRef.get(),
    ]);
    const profile = requireProfile(profileSnapshot);
    const refusal = findConsentRefusal(profile);
    if (refusal) throw refusal;

    const reply = replySnapshot.data();
    if (!reply || reply.hasSuggestionCall) return null;
    const precondition = { lastUpdateTime: replySnapshot.updateTime };
    transaction.update(replyRef, { hasSuggestionCall: true }, precondition);
    return profile;
  });
}
