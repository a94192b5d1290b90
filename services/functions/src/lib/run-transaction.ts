import type { Firestore, Transaction } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

function isClosedTransaction(error: unknown): boolean {
  return String(error).includes('Transaction is invalid or closed');
}

/**
 * Runs a transaction. One that loses a lock during a read can be reported as closed instead of
 * aborted. The SDK repeats only an aborted transaction, so this repeats a closed one.
 */
export async function runTransaction<T>(
  firestore: Pick<Firestore, 'runTransaction'>,
  runAttempt: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await firestore.runTransaction(runAttempt);
    } catch (error) {
      if (!isClosedTransaction(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
