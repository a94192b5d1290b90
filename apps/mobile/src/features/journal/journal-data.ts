import { getDaysPath } from '@tendril/domain/paths';
import type { JournalEntry, MoodRating, Plan, PlanDay, SmallStep } from '@tendril/domain/records';
import { useEffect } from 'react';
import { create } from 'zustand';

import { deleteDraft } from '@/lib/drafts';
import { combineStatuses, useMirroredQueries } from '@/lib/mirror/use-mirrored-queries';
import type { QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueDelete, queueSave } from '@/lib/pending-writes';
import { useUid } from '@/lib/signed-in-user';

import { deleteMirroredRecord, useHistory, type HistoryScope } from './history-data';
import type { JournalRecords } from './journal-items';

/** Whose whole journal has been read since launch. */
const useOpenedJournal = create<{ uid: string | null }>(() => ({ uid: null }));

function useRecordsInScope(scope: HistoryScope): QueryResult<JournalRecords> {
  const plans = useHistory<Plan>('plans', scope);
  const days = useMirroredQueries<PlanDay>((uid) =>
    plans.data.map((plan) => ({
      collectionPath: getDaysPath(uid, plan.id),
      orderBy: ['dayNumber', 'asc'],
    })),
  );
  const smallSteps = useHistory<SmallStep>('smallSteps', scope);
  const moodRatings = useHistory<MoodRating>('moodRatings', scope);
  const entries = useHistory<JournalEntry>('journalEntries', scope);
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

/** Everything that the journal and the recap show, across all plans. */
export function useJournalRecords(): QueryResult<JournalRecords> {
  const uid = useUid();
  useEffect(() => useOpenedJournal.setState({ uid }), [uid]);
  return useRecordsInScope('all');
}

/**
 * For components that are mounted from launch: the recent records, and all of them once the journal
 * has been opened. Its listeners then stay attached, so opening it again costs no reads.
 */
export function useBackgroundRecords(): JournalRecords {
  const uid = useUid();
  const isOpened = useOpenedJournal((state) => state.uid === uid);
  return useRecordsInScope(isOpened ? 'all' : 'recent').data;
}

/** Null `data` with the status `ready` means that there is no such entry. */
export function useJournalEntry(entryId: string): QueryResult<JournalEntry | null> {
  const journal = useJournalRecords();
  return { ...journal, data: journal.data.entries.find(({ id }) => id === entryId) ?? null };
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
  deleteMirroredRecord('journalEntries', entryId);
}
