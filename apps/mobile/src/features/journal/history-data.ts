import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { getUserCollectionPath } from '@tendril/domain/paths';
import type { StoredRecord } from '@tendril/domain/records';
import { useEffect } from 'react';

import { readMirror, writeMirror } from '@/lib/mirror/mirror-storage';
import type { QueryDescription } from '@/lib/mirror/query-listener';
import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { useWithPendingWrites } from '@/lib/pending-writes';
import { useSignedInUser, useUid } from '@/lib/signed-in-user';

/** The collections that grow with the account. Each `recentCount` covers the current plan. */
const HISTORIES = {
  plans: { orderField: 'planNumber', recentCount: 2 },
  smallSteps: { orderField: 'createdAt', recentCount: PLAN_DAY_COUNT },
  moodRatings: { orderField: 'createdAt', recentCount: 2 * PLAN_DAY_COUNT },
  journalEntries: { orderField: 'createdAt', recentCount: 20 },
};

type HistoryName = keyof typeof HISTORIES;

/** `recent` costs at most `recentCount` reads, and `all` one read for each record. */
export type HistoryScope = 'recent' | 'all';

function describeQuery(uid: string, name: HistoryName, scope: HistoryScope): QueryDescription {
  const { orderField, recentCount } = HISTORIES[name];
  return {
    collectionPath: getUserCollectionPath(uid, name),
    orderBy: [orderField, 'desc'],
    limit: scope === 'recent' ? recentCount : undefined,
  };
}

function getFullQueryKey(uid: string, name: HistoryName): string {
  return JSON.stringify(describeQuery(uid, name, 'all'));
}

function readFullMirror(uid: string, name: HistoryName): StoredRecord[] {
  return readMirror(getFullQueryKey(uid, name)) ?? [];
}

function writeFullMirror(uid: string, name: HistoryName, records: StoredRecord[]): void {
  // With a full storage the change lasts until the app exits.
  void Promise.allSettled([writeMirror(uid, getFullQueryKey(uid, name), records)]);
}

function upsertMirroredRecords(uid: string, name: HistoryName, records: StoredRecord[]): void {
  const ids = new Set(records.map(({ id }) => id));
  const otherRecords = readFullMirror(uid, name).filter(({ id }) => !ids.has(id));
  writeFullMirror(uid, name, [...records, ...otherRecords]);
}

/** A `recent` query cannot tell a deleted record from an older one, so it never removes any. */
export function deleteMirroredRecord(name: HistoryName, recordId: string): void {
  const { uid } = useSignedInUser.getState();
  if (!uid) return;
  const otherRecords = readFullMirror(uid, name).filter(({ id }) => id !== recordId);
  writeFullMirror(uid, name, otherRecords);
}

/**
 * The newest records first, with unconfirmed writes applied. The `recent` scope adds what it reads
 * to the mirror of `all`, which therefore stays readable offline without a listener of its own.
 */
export function useHistory<T extends StoredRecord>(
  name: HistoryName,
  scope: HistoryScope,
): QueryResult<T[]> {
  const uid = useUid();
  const result = useMirroredQuery<T>((ownerUid) => describeQuery(ownerUid, name, scope));
  const { isSynced } = result;
  // The mirror holds only results of this collection.
  const storedRecords =
    result.status === 'ready' || uid === null
      ? result.data
      : (readFullMirror(uid, name).slice(0, HISTORIES[name].recentCount) as T[]);
  const data = useWithPendingWrites(name, storedRecords);
  const currentRecords = useWithPendingWrites(name, isSynced ? result.data : []);

  useEffect(() => {
    if (uid === null || scope === 'all') return;
    if (isSynced || currentRecords.length > 0) upsertMirroredRecords(uid, name, currentRecords);
  }, [uid, name, scope, isSynced, currentRecords]);

  return { ...result, data };
}
