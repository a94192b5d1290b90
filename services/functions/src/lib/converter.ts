import { decodeRecord, type StoredRecord } from '@tendril/domain/records';
import type { DocumentData, FirestoreDataConverter } from 'firebase-admin/firestore';

/** Maps between a record and its document: `id` is the document's name, instants are Dates. */
export function createConverter<T extends StoredRecord>(): FirestoreDataConverter<T> {
  return {
    toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
    // The security rules and the typed writes guarantee the shape of stored documents.
    fromFirestore: (snapshot) => decodeRecord(snapshot.id, snapshot.data()) as T,
  };
}
