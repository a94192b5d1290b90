import type { CallableRequest, ScreeningResult } from '@tendril/domain/callables';

import type { UserContext } from '../dependencies';
import { loadContextRecords } from './context-records';
import { claimTurn } from './turn/claim-turn';
import { commitCrisis } from './turn/commit-crisis';
import { commitReply } from './turn/commit-reply';
import { excludeRefusedMessages, isModelRefusal } from './turn/exclude-refused-messages';
import { produceOutcome } from './turn/produce-outcome';
import { rollBackTurn } from './turn/roll-back-turn';

/** Answers a stored user message in any conversation. A repeated call has no further effect. */
export async function chatReply(
  context: UserContext,
  request: CallableRequest<'chatReply'>,
): Promise<ScreeningResult> {
  const pendingRecords = loadContextRecords(context, request.conversationId);
  // A failed load is thrown inside the `try` below, where it releases the lease.
  const [claim] = await Promise.all([
    claimTurn(context, request),
    Promise.allSettled([pendingRecords]),
  ]);
  if (claim.status === 'answered') return { crisisCategory: claim.message.crisisCategory ?? null };

  const { turn } = claim;
  try {
    const records = await pendingRecords;
    const outcome = await produceOutcome(context, turn, records);
    if (outcome.crisisCategory === null) await commitReply(context, turn, outcome.replyText);
    else await commitCrisis(context, turn, outcome.crisisCategory, records.messages);
    return { crisisCategory: outcome.crisisCategory };
  } catch (error) {
    if (isModelRefusal(error)) await excludeRefusedMessages(turn, (await pendingRecords).messages);
    await rollBackTurn(context, turn);
    throw error;
  }
}
