import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { runTransaction } from './run-transaction';

// Each conflict means that another call committed, so this many simultaneous calls all finish.
const MAX_ATTEMPT_COUNT = 50;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

function isConflict(error: unknown): boolean {
  const isObject = typeof error === 'object' && error !== null;
  return isObject && 'code' in error && CONFLICT_CODES.includes(error.code);
}

/**
 * Runs a transaction that reads contended documents without a lock and writes them with a
 * precondition, and repeats it when one fails. Two transactions that lock and then write the same
 * document deadlock, which costs seconds; a failed precondition costs one round trip.
 */
export async function runOptimisticTransaction<T>(
  firestore: Firestore,
  runAttempt: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runTransaction(firestore, runAttempt);
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
