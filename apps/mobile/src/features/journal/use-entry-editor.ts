import { MAX_JOURNAL_ENTRY_LENGTH } from '@tendril/domain/limits';
import type { JournalEntry } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { openCrisisSheet } from '@/features/crisis/open-crisis-sheet';
import { useTextScreening } from '@/features/crisis/use-text-screening';
import { navigateBack } from '@/lib/navigate-back';
import { useDraftField } from '@/lib/use-draft-field';

import { getEntryDraftKey, saveJournalEntry } from './journal-data';

interface EntryEditorState {
  text: string;
  isChanged: boolean;
  canSave: boolean;
  changeText: (text: string) => void;
  saveChanges: () => void;
  discardChanges: () => void;
}

/** Unsaved text is a draft, so Back and a restart keep it without asking. */
export function useEntryEditor(entry: JournalEntry | null): EntryEditorState {
  const screenText = useTextScreening();
  const savedText = entry?.text ?? '';
  const draftKey = getEntryDraftKey(entry?.id ?? null);
  const { text, setText, clearDraft } = useDraftField(draftKey, savedText);
  const isClosedRef = useRef(false);
  const isChanged = text !== savedText;

  function changeText(nextText: string): void {
    if (!isClosedRef.current) setText(nextText);
  }

  function closeEditor(): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    clearDraft();
    navigateBack();
  }

  // The user's own note never goes to the model, so only the phone's detector reads it.
  function screenEntry(): void {
    if (entry?.exerciseId) {
      void screenText(text);
      return;
    }
    const crisisCategory = detectCrisis(text);
    if (crisisCategory) openCrisisSheet(crisisCategory);
  }

  function saveChanges(): void {
    if (isClosedRef.current) return;
    const fields = entry ?? {
      id: randomUUID(),
      exerciseId: null,
      dayId: null,
      createdAt: new Date(),
    };
    saveJournalEntry({ ...fields, text: text.trim() });
    closeEditor();
    screenEntry();
  }

  return {
    text,
    isChanged,
    canSave: isChanged && text.trim() !== '' && text.length <= MAX_JOURNAL_ENTRY_LENGTH,
    changeText,
    saveChanges,
    discardChanges: closeEditor,
  };
}
