import type { StoredRecord } from '@tendril/domain/records';
import type { CollectionReference } from 'firebase-admin/firestore';

/** Writes `records` in one batch, each under its id, and returns them. */
export async function writeRecords<T extends StoredRecord>(
  collection: CollectionReference<T>,
  records: NoInfer<T>[],
): Promise<T[]> {
  const batch = collection.firestore.batch();
  for (const record of records) batch.set(collection.doc(record.id), record);
  await batch.commit();
  return records;
}
