import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';

interface EditorActionsProps {
  canRemove: boolean;
  onSave: () => void;
  onRemove: () => void;
  onCancel: () => void;
}

export function EditorActions({
  canRemove,
  onSave,
  onRemove,
  onCancel,
}: EditorActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button label="Save" style={styles.fullWidth} onPress={onSave} />
      <Button label="Cancel" variant="tinted" style={styles.shared} onPress={onCancel} />
      {canRemove && (
        <Button label="Remove" variant="dangerTinted" style={styles.shared} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidth: { width: '100%' },
  shared: { flexGrow: 1 },
});
