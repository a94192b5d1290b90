import { MAX_NAME_LENGTH } from '@tendril/domain/limits';
import type { SafetyContact } from '@tendril/domain/records';
import { collapseWhitespace } from '@tendril/domain/text';
import { useState, type ReactElement } from 'react';

import { Overlay } from '@/components/overlay';
import { TextField } from '@/components/text-field';

import { EditorActions } from './editor-actions';
import { SECTIONS } from './sections';
import { useEditorField } from './use-editor-field';
import type { ItemEditorProps } from './use-item-editor';
import { findContactNameError, findPhoneNumberError, normalizePhoneNumber } from './validation';

export function ContactEditor({
  item,
  isNew,
  onSave,
  onRemove,
  onClose,
}: ItemEditorProps<SafetyContact>): ReactElement {
  const nameField = useEditorField({ item, isNew }, 'name', item.name);
  const phoneField = useEditorField({ item, isNew }, 'phoneNumber', item.phoneNumber);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = collapseWhitespace(nameField.text);
  const phoneNumber = normalizePhoneNumber(phoneField.text);
  const nameError = findContactNameError(name);
  const phoneError = findPhoneNumberError(phoneNumber);

  function finishEditing(onFinish: () => void): void {
    nameField.clearDraft();
    phoneField.clearDraft();
    onFinish();
  }

  function saveContact(): void {
    setIsSubmitted(true);
    if (nameError === null && phoneError === null)
      finishEditing(() => onSave({ ...item, name, phoneNumber }));
  }

  return (
    <Overlay visible title={SECTIONS.contacts.title} onClose={onClose}>
      <TextField
        label="Name"
        autoCapitalize="words"
        characterLimit={MAX_NAME_LENGTH}
        error={isSubmitted ? nameError : null}
        value={nameField.text}
        onChangeText={nameField.setText}
      />
      <TextField
        label="Phone number"
        inputMode="tel"
        error={isSubmitted ? phoneError : null}
        value={phoneField.text}
        onChangeText={phoneField.setText}
      />
      <EditorActions
        canRemove={!isNew}
        onSave={saveContact}
        onRemove={() => finishEditing(onRemove)}
        onCancel={() => finishEditing(onClose)}
      />
    </Overlay>
  );
}
