import { decodeRecord, type StoredRecord } from '@tendril/domain/records';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';

/** A query as plain data, so that equal queries share one listener and one mirror entry. */
export interface QueryDescription {
  collectionPath: string;
  /** The mirror keeps the leading records of an oversized result, so sort the newest first. */
  orderBy?: [fieldName: string, direction: 'asc' | 'desc'];
  limit?: number;
}

export type ListenerTarget = QueryDescription | { documentPath: string };

interface Observer {
  onRecords: (records: StoredRecord[], metadata: SnapshotMetadata) => void;
  onError: (error: FirestoreError) => void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function decodeSnapshot(snapshot: QueryDocumentSnapshot): StoredRecord {
  return decodeRecord(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

function buildQuery(firestore: Firestore, description: QueryDescription): Query {
  const constraints: QueryConstraint[] = [];
  if (description.orderBy) constraints.push(orderBy(...description.orderBy));
  if (description.limit) constraints.push(limit(description.limit));
  return query(collection(firestore, description.collectionPath), ...constraints);
}

export function listenToTarget(
  firestore: Firestore,
  target: ListenerTarget,
  { onRecords, onError }: Observer,
): Unsubscribe {
  if ('documentPath' in target) {
    return onSnapshot(
      doc(firestore, target.documentPath),
      LISTEN_OPTIONS,
      (snapshot) => {
        onRecords(snapshot.exists() ? [decodeSnapshot(snapshot)] : [], snapshot.metadata);
      },
      onError,
    );
  }

  // An unchanged document keeps its record object, so its row does not render again.
  const recordsById = new Map<string, StoredRecord>();
  return onSnapshot(
    buildQuery(firestore, target),
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') recordsById.delete(change.doc.id);
        else recordsById.set(change.doc.id, decodeSnapshot(change.doc));
      }
      const records = snapshot.docs.flatMap(({ id }) => recordsById.get(id) ?? []);
      onRecords(records, snapshot.metadata);
    },
    onError,
  );
}
