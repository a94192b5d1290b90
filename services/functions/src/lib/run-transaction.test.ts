import { GrpcStatus } from 'firebase-admin/firestore';

import { runOptimisticTransaction, runTransaction } from './run-transaction';

const CLOSED_ERROR = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
const SIZE_ERROR = new Error('3 INVALID_ARGUMENT: Document is too large');
const CONFLICT_ERROR = Object.assign(new Error('9 FAILED_PRECONDITION'), {
  code: GrpcStatus.FAILED_PRECONDITION,
});

describe.each([
  { run: runTransaction, retryableError: CLOSED_ERROR, maxAttemptCount: 5 },
  { run: runOptimisticTransaction, retryableError: CLOSED_ERROR, maxAttemptCount: 5 },
  { run: runOptimisticTransaction, retryableError: CONFLICT_ERROR, maxAttemptCount: 50 },
])('$run.name after $retryableError.message', ({ run, retryableError, maxAttemptCount }) => {
  it('repeats the transaction', async () => {
    const firestore = {
      runTransaction: jest.fn().mockRejectedValueOnce(retryableError).mockResolvedValue('result'),
    };

    expect(await run(firestore, jest.fn())).toBe('result');
  });

  it(`fails after ${maxAttemptCount} attempts`, async () => {
    const firestore = { runTransaction: jest.fn().mockRejectedValue(retryableError) };

    await expect(run(firestore, jest.fn())).rejects.toBe(retryableError);

    expect(firestore.runTransaction).toHaveBeenCalledTimes(maxAttemptCount);
  });
});

it.each([
  { run: runTransaction, error: SIZE_ERROR },
  { run: runTransaction, error: CONFLICT_ERROR },
  { run: runOptimisticTransaction, error: SIZE_ERROR },
])('$run.name fails at once after $error.message', async ({ run, error }) => {
  const firestore = { runTransaction: jest.fn().mockRejectedValue(error) };

  await expect(run(firestore, jest.fn())).rejects.toBe(error);

  expect(firestore.runTransaction).toHaveBeenCalledTimes(1);
});
