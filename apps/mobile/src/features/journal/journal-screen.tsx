import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Hairline } from '@/components/hairline';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { useDraft } from '@/lib/drafts';

import { getEntryDraftKey, useJournalRecords } from './journal-data';
import { buildJournalItems } from './journal-items';
import { JournalList } from './journal-list';
import { JournalStatusView } from './journal-status-view';
import { JournalSummary } from './journal-summary';

export function JournalScreen(): ReactElement {
  const journal = useJournalRecords();
  const [draft] = useDraft(getEntryDraftKey(null));
  const items = buildJournalItems(journal.data);
  // The recent entries show while the older ones load.
  const isLoading = journal.status === 'loading' && journal.data.entries.length === 0;
  const hasItems = items.length > 0 && !isLoading;

  return (
    <Screen
      scroll={!hasItems}
      header={
        <ScreenHeader
          leading="back"
          action={
            hasItems && (
              <IconButton
                icon="search"
                label="Search"
                onPress={() => router.navigate('/journal/search')}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={draft ? 'Finish your note' : 'Write a note'}
          icon="edit"
          onPress={() => router.navigate('/journal/new')}
        />
      }
    >
      {hasItems && <JournalList items={items} header={<JournalSummary journal={journal} />} />}
      {hasItems && <Hairline />}
      {!hasItems && journal.status !== 'ready' && (
        <JournalStatusView status={journal.status} onRetry={journal.retryQuery} />
      )}
      {!hasItems && journal.status === 'ready' && (
        <StateView
          kind="empty"
          title="Your journal starts here"
          message="Each day you finish gets a page and a stamp. You can add notes of your own whenever you like."
        />
      )}
    </Screen>
  );
}
