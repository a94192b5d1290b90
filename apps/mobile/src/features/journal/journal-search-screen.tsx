import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { TextField } from '@/components/text-field';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { useJournalRecords } from './journal-data';
import { buildJournalItems } from './journal-items';
import { formatCount } from './journal-labels';
import { JournalList } from './journal-list';
import { JournalStatusView } from './journal-status-view';
import { searchJournal } from './search-journal';

export function JournalSearchScreen(): ReactElement {
  const { data: records, status, retryQuery } = useJournalRecords();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // `searchJournal` caches by item, so the items must outlive a change of the query.
  const items = useMemo(() => buildJournalItems(records), [records]);
  const results = searchJournal(items, deferredQuery);
  const hasResults = results.length > 0;
  const countLabel = formatCount(results.length, 'page');
  useAnnouncement(deferredQuery === '' ? null : countLabel);

  return (
    <Screen
      scroll={!hasResults}
      header={
        <>
          <ScreenHeader leading="back" title="Search" />
          <View style={styles.field}>
            <TextField
              label="Search your journal"
              isLabelHidden
              icon="search"
              placeholder="Any word"
              returnKeyType="search"
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              clearButtonMode="while-editing"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </>
      }
    >
      {hasResults && (
        <JournalList
          items={results}
          header={
            <AppText variant="caption" style={styles.count}>
              {countLabel}
            </AppText>
          }
        />
      )}
      {!hasResults && status !== 'ready' && (
        <JournalStatusView status={status} onRetry={retryQuery} />
      )}
      {!hasResults && status === 'ready' && (
        <StateView
          kind="empty"
          title="Nothing with those words"
          message="Try fewer words, or different ones."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  count: { marginBottom: SPACING.sm },
});
