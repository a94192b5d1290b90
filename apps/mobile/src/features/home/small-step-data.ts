import { getUserDocumentPath } from '@tendril/domain/paths';
import { serverTimestamp } from 'firebase/firestore';

import { useUpdateDocument } from '@/lib/use-update-document';

/** The returned function rejects when offline, refused or timed out. */
export function useSetSmallStepDone(): (stepId: string, done: boolean) => Promise<void> {
  const updateDocument = useUpdateDocument();
  return (stepId, done) =>
    updateDocument((uid) => getUserDocumentPath(uid, 'smallSteps', stepId), {
      done,
      doneAt: done ? serverTimestamp() : null,
    });
}
