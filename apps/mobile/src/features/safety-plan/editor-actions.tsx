import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

const REMOVAL_QUESTION = 'Remove this from your safety plan?';

interface EditorActionsProps {
  canRemove: boolean;
  onSave: () => void;
  onRemove: () => void;
  onCancel: () => void;
}

/** Confirms a removal in place: the editor is already a modal. */
export function EditorActions({
  canRemove,
  onSave,
  onRemove,
  onCancel,
}: EditorActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(isConfirming ? REMOVAL_QUESTION : null);

  if (isConfirming) {
    return (
      <View style={styles.column}>
        <AppText variant="bodyStrong">{REMOVAL_QUESTION}</AppText>
        <Button label="Yes, remove" variant="danger" onPress={onRemove} />
        <Button label="Keep it" variant="tinted" onPress={() => setIsConfirming(false)} />
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <Button label="Save" onPress={onSave} />
      <View style={styles.row}>
        <Button label="Cancel" variant="tinted" style={styles.rowButton} onPress={onCancel} />
        {canRemove && (
          <Button
            label="Remove"
            variant="dangerTinted"
            style={styles.rowButton}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
