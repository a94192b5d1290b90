import { getDaysPath, getUserCollectionPath } from '@tendril/domain/paths';
import type { JournalEntry, Plan, PlanDay } from '@tendril/domain/records';

import { useMoodRatings } from '@/features/mood/mood-data';
import { useSmallSteps } from '@/features/plan/plan-data';
import { deleteDraft } from '@/lib/drafts';
import { combineStatuses, useMirroredQueries } from '@/lib/mirror/use-mirrored-queries';
import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueDelete, queueSave, useWithPendingWrites } from '@/lib/pending-writes';

import type { JournalRecords } from './journal-items';

/** Every entry, with the saves and deletes that are not confirmed yet. */
export function useJournalEntries(): QueryResult<JournalEntry[]> {
  const entries = useMirroredQuery<JournalEntry>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'journalEntries'),
    orderBy: ['createdAt', 'desc'],
  }));
  const data = useWithPendingWrites('journalEntries', entries.data);
  return { ...entries, data };
}

/** Everything that the journal and the recap show, across all plans. */
export function useJournalRecords(): QueryResult<JournalRecords> {
  const plans = useMirroredQuery<Plan>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'plans'),
    orderBy: ['planNumber', 'desc'],
  }));
  const days = useMirroredQueries<PlanDay>((uid) =>
    plans.data.map((plan) => ({
      collectionPath: getDaysPath(uid, plan.id),
      orderBy: ['dayNumber', 'asc'],
    })),
  );
  const smallSteps = useSmallSteps();
  const moodRatings = useMoodRatings();
  const entries = useJournalEntries();
  const results = [plans, days, smallSteps, moodRatings, entries];

  return {
    data: {
      plans: plans.data,
      days: days.data,
      smallSteps: smallSteps.data,
      moodRatings: moodRatings.data,
      entries: entries.data,
    },
    status: combineStatuses(results),
    isSynced: results.every((result) => result.isSynced),
    retryQuery: entries.retryQuery,
  };
}

export function saveJournalEntry(entry: Omit<JournalEntry, 'updatedAt'>): void {
  const savedEntry: JournalEntry = { ...entry, updatedAt: new Date() };
  queueSave('journalEntries', savedEntry);
}

/** The key of an entry's unsaved edit, or of the unsaved new entry when `entryId` is null. */
export function getEntryDraftKey(entryId: string | null): string {
  return `journal-entry:${entryId ?? 'new'}`;
}

export function deleteJournalEntry(entryId: string): void {
  deleteDraft(getEntryDraftKey(entryId));
  queueDelete('journalEntries', entryId);
}
