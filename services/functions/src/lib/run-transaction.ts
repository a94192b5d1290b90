import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

interface RetryPolicy {
  isRetryable: (error: unknown) => boolean;
  maxAttemptCount: number;
}

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

const CLOSED_TRANSACTION_POLICY: RetryPolicy = {
  isRetryable: (error) => String(error).includes('Transaction is invalid or closed'),
  maxAttemptCount: 5,
};

const CONFLICT_POLICY: RetryPolicy = {
  isRetryable: (error) =>
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_CODES.includes(error.code),
  // Each conflict means that another call committed, so this many simultaneous calls all finish.
  maxAttemptCount: 50,
};

async function runWithRetries<T>(policy: RetryPolicy, operation: () => Promise<T>): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      if (!policy.isRetryable(error) || attemptCount === policy.maxAttemptCount) throw error;
    }
  }
}

/**
 * Runs a transaction. One that loses a lock during a read can be reported as closed instead of
 * aborted. The SDK repeats only an aborted transaction, so this repeats a closed one.
 */
export function runTransaction<T>(
  firestore: Pick<Firestore, 'runTransaction'>,
  runAttempt: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return runWithRetries(CLOSED_TRANSACTION_POLICY, () => firestore.runTransaction(runAttempt));
}

/**
 * Runs a transaction that reads contended documents without a lock and writes them with a
 * precondition, and repeats it when one fails. Two transactions that lock and then write the same
 * document deadlock, which costs seconds; a failed precondition costs one round trip.
 */
export function runOptimisticTransaction<T>(
  firestore: Pick<Firestore, 'runTransaction'>,
  runAttempt: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return runWithRetries(CONFLICT_POLICY, () => runTransaction(firestore, runAttempt));
}
