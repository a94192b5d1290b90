import { MAX_NAME_LENGTH } from '@tendril/domain/limits';
import { collapseWhitespace, normalizeText } from '@tendril/domain/text';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Overlay } from '@/components/overlay';
import { TextField } from '@/components/text-field';
import { useUpdatePreferences } from '@/features/account/profile-data';
import { useAction } from '@/lib/use-action';

interface NameRowProps {
  displayName: string;
  disabled: boolean;
}

function findNameError(name: string): string | null {
  if (normalizeText(name) === '') return 'Enter a name. A nickname is fine.';
  if (name.length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return null;
}

export function NameRow({ displayName, disabled }: NameRowProps): ReactElement {
  const updatePreferences = useUpdatePreferences();
  const [isEditing, setIsEditing] = useState(false);
  // Kept when the sheet is dismissed, so a stray tap outside it loses nothing.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [nameError, setNameError] = useState<string | null>(null);

  function changeName(name: string | null): void {
    setTypedName(name);
    setNameError(null);
  }

  function finishEditing(): void {
    setIsEditing(false);
    changeName(null);
  }

  const { runAction, isRunning, errorMessage, setErrorMessage } = useAction(async () => {
    const name = collapseWhitespace(typedName ?? displayName);
    const error = findNameError(name);
    setNameError(error);
    if (error) return;
    await updatePreferences({ displayName: name });
    finishEditing();
  });

  function startEditing(): void {
    setErrorMessage(null);
    setIsEditing(true);
  }

  return (
    <>
      <ListRow
        icon="person"
        label="Name"
        value={displayName}
        disabled={disabled}
        onPress={startEditing}
      />
      <Overlay
        visible={isEditing}
        title="What should Pip call you?"
        onClose={() => setIsEditing(false)}
      >
        <TextField
          label="Your name"
          autoFocus
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
          value={typedName ?? displayName}
          characterLimit={MAX_NAME_LENGTH}
          error={nameError ?? errorMessage}
          onChangeText={changeName}
          onSubmitEditing={() => void runAction()}
        />
        <Button label="Save" busy={isRunning} onPress={runAction} />
        <Button label="Cancel" variant="tinted" onPress={finishEditing} />
      </Overlay>
    </>
  );
}
