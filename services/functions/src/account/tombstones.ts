import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { createConverter } from '../lib/converter';

/** Records a deletion outside the user's tree, until nothing can restore a part of the account. */
interface Tombstone {
  /** The uid of the deleted account. */
  id: string;
  /** When every ID token and running call of the account has expired. */
  purgeAt: Date;
}

export function getTombstones(firestore: Firestore): CollectionReference<Tombstone> {
  return firestore.collection('accountDeletions').withConverter(createConverter<Tombstone>());
}
