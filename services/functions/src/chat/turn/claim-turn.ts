import { randomUUID } from 'node:crypto';

import type { CallableRequest } from '@tendril/domain/callables';
import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import type { Message } from '@tendril/domain/records';
import { addMilliseconds } from 'date-fns';

import type { UserContext } from '../../dependencies';
import { Refusal } from '../../lib/refusal';
import { requireProfile } from '../../lib/require-profile';
import { readUsage, recordUsage } from '../../usage/usage-counter';
import { loadSessionDay } from '../load-session-day';
import { decideTurn } from './decide-turn';
import { getTurnRefs, isMessageCleared, type Turn } from './turn';

type Claim = { status: 'claimed'; turn: Turn } | { status: 'answered'; message: Message };

/**
 * Takes the lease on a user message and counts its cost, in one transaction. The model request
 * waits for it, so it has two rounds of reads and the commit.
 */
export function claimTurn(
  context: UserContext,
  { conversationId, messageId }: CallableRequest<'chatReply'>,
): Promise<Claim> {
  const refs = getTurnRefs(context, conversationId, messageId);
  return context.firestore.runTransaction<Claim>(async (transaction) => {
    // The conversation is read without a lock, because the final commit reads it again.
    const [profileSnapshot, conversationSnapshot] = await Promise.all([
      transaction.get(refs.profile),
      refs.conversation.get(),
    ]);
    const profile = requireProfile(profileSnapshot);
    const conversation = conversationSnapshot.data();
    if (!conversation)
      throw new Refusal('notFound', `Conversation ${conversationId} does not exist`);

    const [messageSnapshot, usage, day] = await Promise.all([
      transaction.get(refs.message),
      readUsage(context, transaction, profile),
      loadSessionDay(context, conversation),
    ]);
    const message = messageSnapshot.data();
    if (message?.role !== 'user' || isMessageCleared(conversation, message)) {
      throw new Refusal('notFound', `User message ${messageId} does not exist`);
    }
    if (message.isAnswered) {
      if (message.status !== 'sent') transaction.update(refs.message, { status: 'sent' });
      return { status: 'answered', message };
    }
    if (message.leaseExpiresAt && message.leaseExpiresAt > usage.now) {
      throw new Refusal('replyInProgress', `Another call holds the lease on message ${messageId}`);
    }

    // An expired lease belongs to a function that died, which can have left a partial reply.
    if (message.leaseExpiresAt) transaction.delete(refs.reply);

    const decision = decideTurn(usage, conversation, message);
    if (decision.cost) recordUsage(context, transaction, usage, decision.cost);
    const attemptId = randomUUID();
    transaction.update(refs.message, {
      status: 'sending',
      attemptId,
      // The app offers Retry after the same timeout.
      leaseExpiresAt: addMilliseconds(usage.now, REPLY_TIMEOUT_MS),
      ...(decision.cost?.messageCount ? { usageCounterId: usage.counter.id } : {}),
    });
    const turn = { attemptId, refs, profile, conversation, day, message, decision };
    return { status: 'claimed', turn };
  });
}
