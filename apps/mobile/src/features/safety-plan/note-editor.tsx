import { MAX_SAFETY_PLAN_ITEM_LENGTH } from '@tendril/domain/records';
import { collapseWhitespace } from '@tendril/domain/text';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Overlay } from '@/components/overlay';
import { TextField } from '@/components/text-field';

import { EditorActions } from './editor-actions';
import { SECTIONS, type NoteSectionName } from './sections';
import { useEditorField } from './use-editor-field';
import type { ItemEditorProps } from './use-list-editor';
import { findNoteError } from './validation';

interface NoteEditorProps extends ItemEditorProps<string> {
  sectionName: NoteSectionName;
  suggestions: string[];
}

export function NoteEditor({
  sectionName,
  suggestions,
  item,
  onSave,
  onRemove,
  onClose,
}: NoteEditorProps): ReactElement {
  const { title, question } = SECTIONS[sectionName];
  const field = useEditorField(sectionName, item ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const note = collapseWhitespace(field.text);
  const error = findNoteError(note);

  function finishEditing(onFinish: () => void): void {
    field.clearDraft();
    onFinish();
  }

  function saveNote(): void {
    setIsSubmitted(true);
    if (error === null) finishEditing(() => onSave(note));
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
        canRemove={item !== undefined}
        onSave={saveNote}
        onRemove={() => finishEditing(onRemove)}
        onCancel={() => finishEditing(onClose)}
      />
    </Overlay>
  );
}
