import type { UserContext } from '../../dependencies';
import { runTransaction } from '../../lib/run-transaction';
import { readCurrentRecords, RELEASED_LEASE, type Turn } from './turn';

/**
 * Deletes the partial reply and marks the message as failed, ready for Retry. The message stays
 * counted, so its Retry needs no quota. Does nothing once another attempt has taken over.
 */
export async function rollBackTurn(context: UserContext, turn: Turn): Promise<void> {
  const { refs, attemptId } = turn;
  await runTransaction(context.firestore, async (transaction) => {
    const current = await readCurrentRecords(transaction, turn);
    if (current && current.message.attemptId !== attemptId) return;
    // Also when the message is gone: its deletion can have missed a reply created at that moment.
    transaction.delete(refs.reply);
    if (current) transaction.update(refs.message, { ...RELEASED_LEASE, status: 'failed' });
  });
}
