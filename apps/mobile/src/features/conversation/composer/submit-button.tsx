import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SIZES, useColors } from '@/constants/theme';

import type { ComposerControls } from './use-composer';

interface SubmitButtonProps {
  composer: ComposerControls;
  hasContent: boolean;
}

/** Send, or the microphone while there is nothing to send. */
export function SubmitButton({ composer, hasContent }: SubmitButtonProps): ReactElement {
  const colors = useColors();

  if (composer.isScreening) {
    return <ActivityIndicator aria-label="Sending" color={colors.primary} style={styles.spinner} />;
  }
  if (composer.voiceInput.isAvailable && !hasContent) {
    return (
      <IconButton
        icon="microphone"
        label="Record a voice message"
        variant="primary"
        onPress={composer.voiceInput.startRecording}
      />
    );
  }
  return (
    <IconButton
      icon="arrowUp"
      label="Send"
      variant="primary"
      disabled={!hasContent}
      onPress={composer.sendDraft}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
