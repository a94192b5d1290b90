import { getUserCollectionPath, type UserCollectionName } from '@tendril/domain/paths';
import type { StoredRecord } from '@tendril/domain/records';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from './connectivity';
import { deleteDraft, saveDraft, useDraftStore } from './drafts';
import { useServices, type Services } from './services';
import { useUid } from './signed-in-user';

// Firestore's own write queue dies with the app, so a write stays a draft until it is confirmed.
interface PendingWrite {
  collectionName: UserCollectionName;
  documentId: string;
  /** Null deletes the document. */
  fields: object | null;
}

const writesInFlight = new WeakSet<PendingWrite>();

function isPendingWrite(draft: unknown): draft is PendingWrite {
  return typeof draft === 'object' && draft !== null && 'collectionName' in draft;
}

function getDraftKey({ collectionName, documentId }: PendingWrite): string {
  return `write:${collectionName}/${documentId}`;
}

function usePendingWrites(): PendingWrite[] {
  return useDraftStore(useShallow((drafts) => Object.values(drafts).filter(isPendingWrite)));
}

/** Creates or replaces one of the user's documents, now or when the connection returns. */
export function queueSave(collectionName: UserCollectionName, record: StoredRecord): void {
  const { id, ...fields } = record;
  const write = { collectionName, documentId: id, fields };
  saveDraft(getDraftKey(write), write);
}

export function queueDelete(collectionName: UserCollectionName, documentId: string): void {
  const write = { collectionName, documentId, fields: null };
  saveDraft(getDraftKey(write), write);
}

/** Applies the collection's unconfirmed saves and deletes to `records`. Saved records come first. */
export function useWithPendingWrites<T extends StoredRecord>(
  collectionName: UserCollectionName,
  records: T[],
): T[] {
  const writes = usePendingWrites().filter((write) => write.collectionName === collectionName);
  const pendingIds = new Set(writes.map((write) => write.documentId));
  // `queueSave` received these fields as a record of this collection.
  const savedRecords = writes.flatMap(({ documentId, fields }) =>
    fields ? [{ ...fields, id: documentId } as T] : [],
  );
  return [...savedRecords, ...records.filter((record) => !pendingIds.has(record.id))];
}

async function sendWrite(services: Services, uid: string, write: PendingWrite): Promise<void> {
  if (writesInFlight.has(write)) return;
  writesInFlight.add(write);
  try {
    const collectionPath = getUserCollectionPath(uid, write.collectionName);
    const reference = doc(services.firebase.firestore, collectionPath, write.documentId);
    await (write.fields ? setDoc(reference, write.fields) : deleteDoc(reference));
    const isLatestWrite = useDraftStore.getState()[getDraftKey(write)] === write;
    if (isLatestWrite) deleteDraft(getDraftKey(write));
  } catch (error) {
    services.crashReporter.reportError('sendWrite', error);
  } finally {
    writesInFlight.delete(write);
  }
}

/** Sends queued writes whenever the app is online. Mount it once. */
export function usePendingWriteSync(): void {
  const services = useServices();
  const uid = useUid();
  const isOnline = useIsOnline();
  const writes = usePendingWrites();
  useEffect(() => {
    if (uid === null || !isOnline) return;
    for (const write of writes) void sendWrite(services, uid, write);
  }, [services, uid, isOnline, writes]);
}
