import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { getUserCollectionPath } from '@tendril/domain/paths';
import type { StoredRecord } from '@tendril/domain/records';
import { useEffect } from 'react';

import { readMirror, writeMirror } from '@/lib/mirror/mirror-storage';
import { getMirrorKey } from '@/lib/mirror/mirrored-query';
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

function readHistory(uid: string, name: HistoryName, scope: HistoryScope): StoredRecord[] | null {
  return readMirror(getMirrorKey(describeQuery(uid, name, scope)));
}

function writeHistory(
  uid: string,
  name: HistoryName,
  scope: HistoryScope,
  records: StoredRecord[],
): void {
  const mirrorKey = getMirrorKey(describeQuery(uid, name, scope));
  // With a full storage the change lasts until the app exits.
  void Promise.allSettled([writeMirror(uid, mirrorKey, records)]);
}

/** A full mirror counts as the whole collection, so only `isComplete` records can create one. */
function mergeIntoFullMirror(
  uid: string,
  name: HistoryName,
  records: StoredRecord[],
  isComplete: boolean,
): void {
  const mirroredRecords = readHistory(uid, name, 'all') ?? (isComplete ? [] : null);
  if (mirroredRecords === null) return;
  const ids = new Set(records.map(({ id }) => id));
  writeHistory(uid, name, 'all', [...records, ...mirroredRecords.filter(({ id }) => !ids.has(id))]);
}

/** A `recent` query cannot tell a deleted record from an older one, so it never removes any. */
export function deleteMirroredRecord(name: HistoryName, recordId: string): void {
  const { uid } = useSignedInUser.getState();
  if (!uid) return;
  for (const scope of ['recent', 'all'] as const) {
    const otherRecords = readHistory(uid, name, scope)?.filter(({ id }) => id !== recordId);
    if (otherRecords) writeHistory(uid, name, scope, otherRecords);
  }
}

/** The recent records, from whichever mirror exists, for a query that has no result of its own. */
function readFallbackRecords(uid: string, name: HistoryName): StoredRecord[] {
  const records = readHistory(uid, name, 'recent') ?? readHistory(uid, name, 'all') ?? [];
  return records.slice(0, HISTORIES[name].recentCount);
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
  const isComplete = isSynced && result.data.length < HISTORIES[name].recentCount;
  // The mirror holds only results of this collection.
  const storedRecords =
    result.status === 'ready' || uid === null
      ? result.data
      : (readFallbackRecords(uid, name) as T[]);
  const data = useWithPendingWrites(name, storedRecords);
  const currentRecords = useWithPendingWrites(name, isSynced ? result.data : []);

  useEffect(() => {
    if (uid === null || scope === 'all') return;
    if (isSynced || currentRecords.length > 0) {
      mergeIntoFullMirror(uid, name, currentRecords, isComplete);
    }
  }, [uid, name, scope, isSynced, isComplete, currentRecords]);

  return { ...result, data };
}
