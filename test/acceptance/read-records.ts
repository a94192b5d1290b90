import { getUserCollectionPath, type UserCollectionName } from '@tendril/domain/paths';

import type { TestUser } from '../support/acceptance';

/** The stored fields of every document in one of the user's collections. */
export async function readRecords(
  { firestore, uid }: TestUser,
  collectionName: UserCollectionName,
) {
  const snapshot = await firestore.collection(getUserCollectionPath(uid, collectionName)).get();
  return snapshot.docs.map((document) => document.data());
}
