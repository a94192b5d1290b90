import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EntryEditor } from './entry-editor';
import { useJournalEntry } from './journal-data';
import { JournalStatusScreen } from './journal-status-screen';

export function EditEntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { data: entry, status, retryQuery } = useJournalEntry(entryId);
  // The editor stays open when another phone deletes the entry, and Save then restores it.
  const [openedEntry, setOpenedEntry] = useState(entry);
  if (entry && !openedEntry) setOpenedEntry(entry);

  return openedEntry ? (
    <EntryEditor entry={entry ?? openedEntry} />
  ) : (
    <JournalStatusScreen status={status} onRetry={retryQuery} />
  );
}
