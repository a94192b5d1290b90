import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SIZES, useColors } from '@/constants/theme';

import { DOUBLE_TAP_INTERVAL_MS } from '../use-send-message';
import type { ComposerControls } from './use-composer';

interface SubmitButtonProps {
  composer: ComposerControls;
  hasContent: boolean;
}

/** Send, or the microphone while there is nothing to send. */
export function SubmitButton({ composer, hasContent }: SubmitButtonProps): ReactElement {
  const colors = useColors();
  const sentAtMs = useRef(0);

  function sendDraft(): void {
    sentAtMs.current = Date.now();
    composer.sendDraft();
  }

  // The microphone takes the position of Send, where the second tap of a double tap lands.
  function startRecording(): void {
    if (Date.now() - sentAtMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    composer.voiceInput.startRecording();
  }

  if (composer.isScreening) {
    return <ActivityIndicator aria-label="Sending" color={colors.primary} style={styles.spinner} />;
  }
  if (composer.voiceInput.isAvailable && !hasContent) {
    return (
      <IconButton
        icon="microphone"
        label="Record a voice message"
        variant="primary"
        onPress={startRecording}
      />
    );
  }
  return (
    <IconButton
      icon="arrowUp"
      label="Send"
      variant="primary"
      disabled={!hasContent}
      onPress={sendDraft}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
