import { MAX_JOURNAL_ENTRY_LENGTH } from '@tendril/domain/limits';
import type { JournalEntry } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/app-text-input';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CharacterCounter } from '@/components/character-counter';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { GUTTER, SPACING, useTypography } from '@/constants/theme';

import { formatJournalDate, getEntryTitle } from './journal-labels';
import { useEntryEditor } from './use-entry-editor';

/** Edits `entry`, or writes a new one when it is null. */
export function EntryEditor({ entry }: { entry: JournalEntry | null }): ReactElement {
  const editor = useEntryEditor(entry);
  const typography = useTypography('body');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function confirmDiscard(): void {
    setIsConfirmingDiscard(false);
    editor.discardChanges();
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          leading="back"
          title={entry ? getEntryTitle(entry) : 'A new note'}
          subtitle={entry ? formatJournalDate(entry.createdAt) : 'Pip doesn’t read this'}
        />
      }
      footer={
        <View style={styles.actions}>
          {editor.isChanged && (
            <Button label="Discard" variant="muted" onPress={() => setIsConfirmingDiscard(true)} />
          )}
          <Button
            label="Save"
            disabled={!editor.canSave}
            onPress={editor.saveChanges}
            style={styles.fill}
          />
        </View>
      }
      contentStyle={styles.content}
    >
      <Card style={styles.fill}>
        <AppTextInput
          aria-label="Your note"
          placeholder="What’s on your mind? It doesn’t have to be tidy."
          multiline
          autoFocus
          value={editor.text}
          onChangeText={editor.changeText}
          style={[typography.style, styles.input]}
        />
      </Card>
      <CharacterCounter length={editor.text.length} limit={MAX_JOURNAL_ENTRY_LENGTH} />
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={entry ? 'Discard your changes?' : 'Discard this note?'}
        message={
          entry ? 'The page goes back to how it was.' : 'What you’ve written here will be gone.'
        }
        confirmLabel="Yes, discard"
        cancelLabel="Keep writing"
        destructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
  input: { flex: 1, padding: 0, textAlignVertical: 'top' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
