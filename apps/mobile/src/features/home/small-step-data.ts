import { getUserCollectionPath } from '@tendril/domain/paths';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { confirmWrite } from '@/lib/confirm-write';
import { useServices } from '@/lib/services';
import { useUid } from '@/lib/signed-in-user';

/** The returned function rejects when the write is refused or times out. */
export function useSetSmallStepDone(): (stepId: string, done: boolean) => Promise<void> {
  const { firestore } = useServices().firebase;
  const uid = useUid();
  return async (stepId, done) => {
    if (uid === null) throw new Error('Updating a small step requires a signed-in user');
    const stepRef = doc(firestore, getUserCollectionPath(uid, 'smallSteps'), stepId);
    await confirmWrite(updateDoc(stepRef, { done, doneAt: done ? serverTimestamp() : null }));
  };
}
