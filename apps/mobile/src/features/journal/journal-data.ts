import { getDaysPath, getUserCollectionPath } from '@tendril/domain/paths';
import type { JournalEntry, Plan, PlanDay } from '@tendril/domain/records';

import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueDelete, queueSave, useWithPendingWrites } from '@/lib/pending-writes';

/** Every entry, with the saves and deletes that are not confirmed yet. */
export function useJournalEntries(): QueryResult<JournalEntry[]> {
  const entries = useMirroredQuery<JournalEntry>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'journalEntries'),
    orderBy: ['createdAt', 'desc'],
  }));
  const data = useWithPendingWrites('journalEntries', entries.data);
  return { ...entries, data };
}

export function saveJournalEntry(entry: Omit<JournalEntry, 'updatedAt'>): void {
  const savedEntry: JournalEntry = { ...entry, updatedAt: new Date() };
  queueSave('journalEntries', savedEntry);
}

export function deleteJournalEntry(entryId: string): void {
  queueDelete('journalEntries', entryId);
}
