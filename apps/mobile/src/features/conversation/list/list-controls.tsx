import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { stopSpeaking, useIsSpeaking } from '@/lib/speech';

interface ListControlsProps {
  isFollowing: boolean;
  onResumeFollowing: () => void;
}

/** The buttons that float over the message list. */
export function ListControls({ isFollowing, onResumeFollowing }: ListControlsProps): ReactElement {
  const isSpeaking = useIsSpeaking();
  return (
    <View style={styles.overlay}>
      {isSpeaking && (
        <Button
          label="Stop speaking"
          icon="stop"
          variant="highlight"
          size="small"
          onPress={stopSpeaking}
        />
      )}
      {!isFollowing && (
        <IconButton
          icon="arrowDown"
          label="Go to the latest message"
          variant="highlight"
          size="small"
          style={styles.latest}
          onPress={onResumeFollowing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'box-none' },
  latest: { alignSelf: 'flex-end', marginTop: 'auto', marginEnd: SPACING.sm },
});
