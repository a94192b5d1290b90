import type { CallableRequest } from '@tendril/domain/callables';
import { getStepAfterLeaving } from '@tendril/domain/conversation/session-script';

import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef, getUserCollection } from '../lib/user-refs';
import { openStep } from './assistant-messages';
import { loadSessionDay } from './load-session-day';

export async function advanceSession(
  context: UserContext,
  { conversationId, stage, promptIndex, outcome }: CallableRequest<'advanceSession'>,
): Promise<null> {
  const conversationRef = getUserCollection(context, 'conversations').doc(conversationId);
  await runTransaction(context.firestore, async (transaction) => {
    requireProfile(await transaction.get(getProfileRef(context)));
    const conversation = (await transaction.get(conversationRef)).data();
    const day = conversation && (await loadSessionDay(context, conversation));
    if (!day) throw new Refusal('notFound', `Session ${conversationId} does not exist`);

    // A double tap or a second device names a position that the session has already left.
    if (conversation.stage !== stage) return;
    if (stage === 'prompt' && conversation.promptIndex !== promptIndex) return;

    const nextStep = getStepAfterLeaving(day, conversation, outcome);
    transaction.update(conversationRef, openStep(context, transaction, conversationId, nextStep));
  });
  return null;
}
