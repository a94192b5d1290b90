import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Heading } from '@/components/heading';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { showToast } from '@/components/toast';
import { SPACING } from '@/constants/theme';
import { useDraft } from '@/lib/drafts';
import { formatDate } from '@/lib/format-date';
import { navigateBack } from '@/lib/navigate-back';

import { EntryText } from './entry-text';
import { deleteJournalEntry, getEntryDraftKey, useJournalEntry } from './journal-data';
import { getEntryTitle } from './journal-labels';
import { JournalStatusScreen } from './journal-status-screen';

export function EntryScreen(): ReactElement | null {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { data: entry, status, retryQuery } = useJournalEntry(entryId);
  const [draft] = useDraft(getEntryDraftKey(entryId));
  const [deletion, setDeletion] = useState<'idle' | 'confirming' | 'done'>('idle');

  function deleteEntry(): void {
    setDeletion('done');
    deleteJournalEntry(entryId);
    navigateBack();
    showToast('Deleted from your journal');
  }

  if (deletion === 'done') return null;
  if (!entry) return <JournalStatusScreen status={status} onRetry={retryQuery} />;

  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={
        <View style={styles.actions}>
          <IconButton
            icon="trash"
            label="Delete"
            variant="tinted"
            onPress={() => setDeletion('confirming')}
          />
          <Button
            label={draft ? 'Finish editing' : 'Edit'}
            icon="edit"
            onPress={() =>
              router.navigate({ pathname: '/journal/edit/[entryId]', params: { entryId } })
            }
            style={styles.editButton}
          />
        </View>
      }
    >
      <View>
        <Heading>{getEntryTitle(entry)}</Heading>
        <AppText color="textMuted">{formatDate(entry.createdAt, 'full')}</AppText>
      </View>
      <Card variant="tinted" style={styles.page}>
        <EntryText entry={entry} selectable />
      </Card>
      <ConfirmDialog
        visible={deletion === 'confirming'}
        title="Delete this page?"
        message="What you wrote here will be gone for good, on all your devices."
        confirmLabel="Delete page"
        cancelLabel="Keep it"
        destructive
        onConfirm={deleteEntry}
        onCancel={() => setDeletion('idle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingVertical: SPACING.xl },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  editButton: { flex: 1 },
});
