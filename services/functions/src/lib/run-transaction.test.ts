import { runTransaction } from './run-transaction';

const CLOSED_ERROR = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

it('repeats a closed transaction', async () => {
  const firestore = {
    runTransaction: jest.fn().mockRejectedValueOnce(CLOSED_ERROR).mockResolvedValue('committed'),
  };

  expect(await runTransaction(firestore, jest.fn())).toBe('committed');
});

it.each([
  [5, CLOSED_ERROR],
  [1, new Error('3 INVALID_ARGUMENT: Document is too large')],
])('fails after %d attempts that end with %s', async (attemptCount, error) => {
  const firestore = { runTransaction: jest.fn().mockRejectedValue(error) };

  await expect(runTransaction(firestore, jest.fn())).rejects.toBe(error);

  expect(firestore.runTransaction).toHaveBeenCalledTimes(attemptCount);
});
