import { randomUUID } from 'node:crypto';

import type { CallableRequest } from '@tendril/domain/callables';
import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import type { Message } from '@tendril/domain/records';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { UserContext } from '../../dependencies';
import { Refusal } from '../../lib/refusal';
import { runOptimisticTransaction } from '../../lib/run-transaction';
import { readUsage, recordUsage } from '../../usage/usage-counter';
import { loadSessionDay } from '../load-session-day';
import { decideTurn } from './decide-turn';
import { getTurnRefs, isMessageCleared, type Turn } from './turn';

type Claim = { status: 'claimed'; turn: Turn } | { status: 'answered'; message: Message };

/**
 * Takes the lease on a user message and counts its cost, in one transaction. The model request
 * waits for it, so it has one round of reads (two in a session) and the commit.
 */
export function claimTurn(
  context: UserContext,
  { conversationId, messageId }: CallableRequest<'chatReply'>,
): Promise<Claim> {
  const refs = getTurnRefs(context, conversationId, messageId);
  return runOptimisticTransaction<Claim>(context.firestore, async (transaction) => {
    const [usage, conversationSnapshot, messageSnapshot] = await Promise.all([
      readUsage(context, transaction),
      refs.conversation.get(),
      refs.message.get(),
    ]);
    const conversation = conversationSnapshot.data();
    const message = messageSnapshot.data();
    if (!conversation || message?.role !== 'user' || isMessageCleared(conversation, message)) {
      throw new Refusal('notFound', `User message ${messageId} does not exist`);
    }
    if (message.status === 'sent') return { status: 'answered', message };
    if (message.leaseExpiresAt && message.leaseExpiresAt > usage.now) {
      throw new Refusal('replyInProgress', `Another call holds the lease on message ${messageId}`);
    }

    // An expired lease belongs to a function that died, which can have left a partial reply.
    if (message.leaseExpiresAt) transaction.delete(refs.reply);

    const day = await loadSessionDay(context, conversation);
    const decision = decideTurn(usage, conversation, message);
    if (decision.cost) recordUsage(context, transaction, usage, decision.cost);
    const attemptId = randomUUID();
    const claimFields: Partial<Message> = {
      status: 'sending',
      attemptId,
      // The app offers Retry after the same timeout.
      leaseExpiresAt: addMilliseconds(usage.now, REPLY_TIMEOUT_MS),
      ...(decision.cost?.messageCount ? { usageCounterId: usage.counter.id } : {}),
    };
    transaction.update(refs.message, claimFields, { lastUpdateTime: messageSnapshot.updateTime });
    const turn = { attemptId, refs, profile: usage.profile, conversation, day, message, decision };
    return { status: 'claimed', turn };
  });
}
