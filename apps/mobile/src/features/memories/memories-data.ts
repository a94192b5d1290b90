import { getUserCollectionPath, getUserDocumentPath } from '@tendril/domain/paths';
import type { Memory } from '@tendril/domain/records';
import { useIsFocused } from 'expo-router';
import { collection, getCountFromServer } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';
import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { useServices } from '@/lib/services';
import { useUid } from '@/lib/signed-in-user';
import { useUpdateDocument } from '@/lib/use-update-document';

/** Every memory, the newest first, so that search and the pinned group miss none. */
export function useMemories(): QueryResult<Memory[]> {
  return useMirroredQuery<Memory>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'memories'),
    orderBy: ['createdAt', 'desc'],
  }));
}

/** Counts on the server each time the screen gains the focus. Null while the count is unknown. */
export function useMemoryCount(): number | null {
  const { firestore } = useServices().firebase;
  const uid = useUid();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [memoryCount, setMemoryCount] = useState<number | null>(null);

  useEffect(() => {
    if (uid === null || !isFocused || !isOnline) return;
    getCountFromServer(collection(firestore, getUserCollectionPath(uid, 'memories'))).then(
      (snapshot) => setMemoryCount(snapshot.data().count),
      () => setMemoryCount(null),
    );
  }, [firestore, uid, isFocused, isOnline]);

  return memoryCount;
}

/** The returned function rejects when offline, refused or timed out. */
export function useSetMemoryPinned(): (memoryId: string, isPinned: boolean) => Promise<void> {
  const updateDocument = useUpdateDocument();
  return (memoryId, isPinned) =>
    updateDocument((uid) => getUserDocumentPath(uid, 'memories', memoryId), { isPinned });
}

export function useDeleteMemory(): (memoryId: string) => Promise<void> {
  const deleteMemory = useCallable('deleteMemory');
  return async (memoryId) => {
    await deleteMemory({ memoryId });
  };
}
