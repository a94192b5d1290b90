import { MAX_SAFETY_PLAN_ITEM_LENGTH, type SafetyNote } from '@tendril/domain/records';
import { collapseWhitespace } from '@tendril/domain/text';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Overlay } from '@/components/overlay';
import { TextField } from '@/components/text-field';

import { EditorActions } from './editor-actions';
import { SECTIONS } from './sections';
import { useEditorField } from './use-editor-field';
import type { ItemEditorProps } from './use-item-editor';
import { findNoteError } from './validation';

interface NoteEditorProps extends ItemEditorProps<SafetyNote> {
  suggestions: string[];
}

export function NoteEditor({
  suggestions,
  item,
  isNew,
  onSave,
  onRemove,
  onClose,
}: NoteEditorProps): ReactElement {
  const { title, question } = SECTIONS[item.section];
  const field = useEditorField({ item, isNew }, 'text', item.text);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const note = collapseWhitespace(field.text);
  const error = findNoteError(note);

  function finishEditing(onFinish: () => void): void {
    field.clearDraft();
    onFinish();
  }

  function saveNote(): void {
    setIsSubmitted(true);
    if (error === null) finishEditing(() => onSave({ ...item, text: note }));
  }

  return (
    <Overlay visible title={title} onClose={onClose}>
      <TextField
        label={question}
        multiline
        characterLimit={MAX_SAFETY_PLAN_ITEM_LENGTH}
        error={isSubmitted ? error : null}
        value={field.text}
        onChangeText={field.setText}
      />
      {note === '' && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => field.setText(suggestion)} />
          ))}
        </ChipRow>
      )}
      <EditorActions
        canRemove={!isNew}
        onSave={saveNote}
        onRemove={() => finishEditing(onRemove)}
        onCancel={() => finishEditing(onClose)}
      />
    </Overlay>
  );
}
