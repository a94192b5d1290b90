import { DocumentReference, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** Returns a getter for the data of every later write. A transaction also writes through a batch. */
export function spyOnWrites() {
  const methodNames = ['create', 'set', 'update', 'delete'] as const;
  const spies = methodNames.map((name) => jest.spyOn(WriteBatch.prototype, name));
  return () => spies.flatMap(({ mock }) => mock.calls.map((call): unknown => call[1]));
}

/** Returns a getter for the number of billed reads. An empty query is billed as one. */
export function spyOnReads() {
  const documentSpy = jest.spyOn(DocumentReference.prototype, 'get');
  const transactionSpy = jest.spyOn(Transaction.prototype, 'get');
  const querySpy = jest.spyOn(Query.prototype, 'get');
  return async () => {
    let readCount = documentSpy.mock.calls.length + transactionSpy.mock.calls.length;
    for (const result of querySpy.mock.results) {
      if (result.type === 'return') readCount += Math.max(1, (await result.value).size);
    }
    return readCount;
  };
}
