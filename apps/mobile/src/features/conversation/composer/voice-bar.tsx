import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { MAX_BAR_FONT_SCALE, SPACING, useColors } from '@/constants/theme';
import { LevelMeter } from '@/features/voice/level-meter';
import type { VoiceInput } from '@/features/voice/use-voice-input';
import { useAnnouncement } from '@/lib/use-announcement';

import { ComposerFrame } from './composer-frame';

const STATUS_TEXTS = { transcribing: 'Listening back…', failed: 'Not sent yet' };

/** Replaces the composer's row while `voiceInput.status` is not `idle`. */
export function VoiceBar({ voiceInput }: { voiceInput: VoiceInput }): ReactElement {
  const colors = useColors();
  const { status, progressStore, discardRecording, stopRecording, retryTranscription } = voiceInput;
  useAnnouncement(status === 'transcribing' ? STATUS_TEXTS.transcribing : null);

  return (
    <View style={styles.row}>
      <IconButton
        icon="trash"
        label="Discard recording"
        variant="tinted"
        onPress={discardRecording}
      />
      <ComposerFrame>
        {status === 'recording' && <LevelMeter progressStore={progressStore} />}
        {status === 'transcribing' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {status === 'failed' && <Icon name="error" color="danger" />}
        {(status === 'transcribing' || status === 'failed') && (
          <AppText
            role="status"
            color="textMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.statusText}
          >
            {STATUS_TEXTS[status]}
          </AppText>
        )}
      </ComposerFrame>
      {status === 'recording' && (
        <IconButton
          icon="stop"
          label="Finish recording"
          variant="primary"
          onPress={stopRecording}
        />
      )}
      {status === 'failed' && (
        <IconButton
          icon="retry"
          label="Retry recording"
          variant="primary"
          onPress={retryTranscription}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
