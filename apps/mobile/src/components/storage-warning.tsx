import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles, RADII } from '@/constants/theme';
import { useStorageWarning } from '@/lib/drafts';

import { Button } from './button';
import { Notice } from './notice';
import { useToastPosition } from './toast';

/** Stays until it is dismissed, and takes no focus from the field that the user is typing in. */
export function StorageWarning(): ReactElement | null {
  const isOpen = useStorageWarning(({ status }) => status === 'open');
  const styles = useStyles();
  const position = useToastPosition();

  if (!isOpen) return null;
  return (
    <View style={[styles.frame, position]}>
      <Notice
        kind="error"
        title="Your phone is out of space"
        message="Writing that hasn’t been sent or synced will be lost if Tendril closes. Send or save it while you’re online, or free up some space."
      >
        <Button
          label="Got it"
          size="small"
          onPress={() => useStorageWarning.setState({ status: 'dismissed' })}
        />
      </Notice>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
}));
