import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryEditor } from './entry-editor';
import { useJournalEntry } from './journal-data';
import { JournalStatusScreen } from './journal-status-screen';

export function EditEntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { data: entry, status, retryQuery } = useJournalEntry(entryId);

  return entry ? (
    <EntryEditor entry={entry} />
  ) : (
    <JournalStatusScreen status={status} onRetry={retryQuery} />
  );
}
