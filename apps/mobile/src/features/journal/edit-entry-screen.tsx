import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryEditor } from './entry-editor';
import { useJournalEntries } from './journal-data';
import { JournalStatusScreen } from './journal-status-screen';

export function EditEntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { data: entries, status, retryQuery } = useJournalEntries();
  const entry = entries.find(({ id }) => id === entryId);

  return entry ? (
    <EntryEditor entry={entry} />
  ) : (
    <JournalStatusScreen status={status} onRetry={retryQuery} />
  );
}
