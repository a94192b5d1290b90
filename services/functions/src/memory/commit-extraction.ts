import type { Conversation, Profile } from '@tendril/domain/records';
import { FieldValue } from 'firebase-admin/firestore';

import { loadSessionDay } from '../chat/load-session-day';
import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef, getUserCollection } from '../lib/user-refs';
import type { ExtractedFact } from './request-facts';

/**
 * Stores `facts` and takes the messages off the queue. `profile` and `conversation` are the records
 * that the extraction started from: it writes nothing when they are out of date.
 */
export async function commitExtraction(
  context: UserContext,
  profile: Profile,
  conversation: Conversation,
  facts: ExtractedFact[],
): Promise<void> {
  const memories = getUserCollection(context, 'memories');
  const conversationRef = getUserCollection(context, 'conversations').doc(conversation.id);
  const extractedIds = conversation.unextractedMessageIds ?? [];
  const day = await loadSessionDay(context, conversation);

  await runTransaction(context.firestore, async (transaction) => {
    const { contextStartAt } = requireProfile(await transaction.get(getProfileRef(context)));
    // A memory was deleted meanwhile, and `facts` can hold it again.
    if (contextStartAt?.getTime() !== profile.contextStartAt?.getTime()) return;

    const queuedIds = (await transaction.get(conversationRef)).data()?.unextractedMessageIds ?? [];
    // Another extraction took these messages, or the chat was cleared.
    if (!extractedIds.every((id) => queuedIds.includes(id))) return;

    const snapshots = await Promise.all(facts.map(({ id }) => transaction.get(memories.doc(id))));
    const newFacts = facts.filter((_, index) => !snapshots[index]?.exists);
    for (const fact of newFacts) {
      transaction.create(memories.doc(fact.id), {
        ...fact,
        source: conversation.kind,
        sourceDayNumber: day?.dayNumber ?? null,
        isPinned: false,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    const remainingIds = queuedIds.filter((id) => !extractedIds.includes(id));
    transaction.update(conversationRef, {
      unextractedMessageIds: remainingIds,
      needsExtraction: remainingIds.length > 0,
    });
  });
}
