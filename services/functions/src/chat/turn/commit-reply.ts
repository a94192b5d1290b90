import {
  getScriptTransition,
  isBeforeQuestion,
  type ScriptTransition,
} from '@tendril/domain/conversation/script-transition';
import type { Conversation, ConversationStage } from '@tendril/domain/records';

import type { UserContext } from '../../dependencies';
import { Refusal } from '../../lib/refusal';
import { requireProfile } from '../../lib/require-profile';
import { runOptimisticTransaction } from '../../lib/run-transaction';
import { openStep } from '../assistant-messages';
import { saveAnswer } from './save-answer';
import { buildReply, readCurrentRecords, RELEASED_LEASE, type Turn } from './turn';

// Bounds the conversation document and the extraction prompt.
const MAX_UNEXTRACTED_MESSAGES = 40;

// These answers are stored in the profile. As memories they would outlast a change in Settings.
const PREFERENCE_STAGES: ConversationStage[] = ['name', 'tone', 'replyLength'];

function queueForExtraction(
  { conversation, message }: Turn,
  transition: ScriptTransition | null,
): Partial<Conversation> {
  if (transition && PREFERENCE_STAGES.includes(transition.answeredStep.stage)) return {};
  const messageIds = [...(conversation.unextractedMessageIds ?? []), message.id];
  return {
    needsExtraction: true,
    unextractedMessageIds: messageIds.slice(-MAX_UNEXTRACTED_MESSAGES),
  };
}

/** Completes the reply, stores the answer and advances the script, in one transaction. */
export async function commitReply(
  context: UserContext,
  claimedTurn: Turn,
  replyText: string,
): Promise<void> {
  const { refs, attemptId } = claimedTurn;
  await runOptimisticTransaction(context.firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(refs.profile));
    const current = await readCurrentRecords(transaction, claimedTurn);
    if (!current) throw new Refusal('notFound', `Message ${refs.message.id} was deleted`);
    if (current.message.attemptId !== attemptId) {
      throw new Refusal('replyInProgress', `Another call took over message ${refs.message.id}`);
    }

    // Another message or a skip can have advanced the script since the claim.
    const turn = { ...claimedTurn, ...current, profile };
    const transition = getScriptTransition(turn);
    await saveAnswer(context, transaction, turn, transition);

    transaction.set(refs.reply, buildReply(turn, replyText));
    transaction.update(refs.message, { ...RELEASED_LEASE, status: 'sent', crisisFlag: false });
    const conversationFields = {
      // A message from before a crisis reply leaves that reply's question open.
      ...(isBeforeQuestion(turn) ? {} : { isAfterCrisis: false }),
      userMessageCount: turn.conversation.userMessageCount + 1,
      ...queueForExtraction(turn, transition),
      ...(transition && openStep(context, transaction, refs.conversation.id, transition.nextStep)),
    };
    transaction.update(refs.conversation, conversationFields, current.conversationPrecondition);
  });
}
