import { doc, updateDoc, type DocumentData } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { useIsOnline } from './connectivity';
import { useServices } from './services';
import { useUid } from './signed-in-user';

// Without a connection a Firestore write stays pending forever.
const WRITE_TIMEOUT_MS = 10_000;

type UpdateDocument = (getPath: (uid: string) => string, changes: DocumentData) => Promise<void>;

/** The returned function rejects when offline, refused or timed out. */
export function useUpdateDocument(): UpdateDocument {
  const { firestore } = useServices().firebase;
  const uid = useUid();
  const isOnline = useIsOnline();

  return async (getPath, changes) => {
    if (uid === null || !isOnline) {
      throw new Error('Updating a document requires a signed-in user and a connection');
    }
    const write = updateDoc(doc(firestore, getPath(uid)), changes);
    await pTimeout(write, { milliseconds: WRITE_TIMEOUT_MS });
  };
}
