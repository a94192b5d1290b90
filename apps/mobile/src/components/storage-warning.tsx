import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStorageWarning } from '@/lib/drafts';

import { Button } from './button';
import { Notice } from './notice';
import { useToastPosition } from './toast';

/** Stays until it is dismissed, and takes no focus from the field that the user is typing in. */
export function StorageWarning(): ReactElement | null {
  const isOpen = useStorageWarning(({ status }) => status === 'open');
  const position = useToastPosition();

  if (!isOpen) return null;
  return (
    <View style={position}>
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
