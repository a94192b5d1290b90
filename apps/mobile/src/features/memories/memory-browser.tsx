import { MAX_PINNED_MEMORIES } from '@tendril/domain/limits';
import type { Memory } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { showFailureToast } from '@/components/failure-toast';
import { Notice } from '@/components/notice';
import { ScreenList } from '@/components/screen-list';
import { StateView } from '@/components/state-view';
import { TextField } from '@/components/text-field';
import { showToast } from '@/components/toast';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';
import { playHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/lib/use-confirmation';

import { useDeleteMemory, useSetMemoryPinned } from './memories-data';
import { MemoriesHeading } from './memories-heading';
import { MemoryCard } from './memory-card';
import { selectMemories } from './select-memories';

const MIN_SEARCHABLE_COUNT = 10;

export function MemoryBrowser({ memories }: { memories: Memory[] }): ReactElement {
  const isOnline = useIsOnline();
  const setMemoryPinned = useSetMemoryPinned();
  const deleteMemory = useDeleteMemory();
  const [searchText, setSearchText] = useState('');
  const [memoryToDelete, setMemoryToDelete] = useState<Memory | null>(null);
  const { openDialog, dialogProps } = useConfirmation(async () => {
    if (memoryToDelete) await deleteMemory(memoryToDelete.id);
    showToast('Pip has forgotten that.');
  });

  function confirmDeletion(memory: Memory): void {
    setMemoryToDelete(memory);
    openDialog();
  }

  async function togglePin({ id, isPinned }: Memory): Promise<void> {
    const pinnedCount = memories.filter((memory) => memory.isPinned).length;
    if (!isPinned && pinnedCount >= MAX_PINNED_MEMORIES) {
      showToast(`You can pin up to ${MAX_PINNED_MEMORIES} notes. Unpin one to make room.`);
      return;
    }
    playHaptic('selection');
    await setMemoryPinned(id, !isPinned).then(
      () => showToast(isPinned ? 'Unpinned.' : 'Pinned to the top.'),
      showFailureToast,
    );
  }

  const header = (
    <View style={styles.header}>
      <MemoriesHeading />
      {isOnline ? (
        <AppText color="textMuted">
          Pin up to {MAX_PINNED_MEMORIES} notes for Pip to always keep in mind. Delete one and Pip
          forgets it.
        </AppText>
      ) : (
        <Notice kind="offline" message="You’re offline. Connect to pin or delete a note." />
      )}
      {(memories.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <TextField
          label="Search notes"
          isLabelHidden
          placeholder="Search notes"
          icon="search"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={selectMemories(memories, searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemoryCard memory={item} onTogglePin={togglePin} onDelete={confirmDeletion} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateView kind="empty" title="No notes match" message="Try a different word." />
        }
      />
      {memoryToDelete && (
        <ConfirmDialog
          {...dialogProps}
          destructive
          title="Forget this note?"
          message={`“${memoryToDelete.fact}”\n\nPip also stops using your earlier messages, so the note can’t come back. You can still read them.`}
          confirmLabel="Yes, forget"
          cancelLabel="Keep it"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
