import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  useColors,
} from '@/constants/theme';

import { LevelMeter } from './level-meter';
import type { VoiceInput } from './use-voice-input';

/** Replaces the composer's row while `voiceInput.status` is not `idle`. */
export function VoiceBar({ voiceInput }: { voiceInput: VoiceInput }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { status, progressStore, discardRecording, stopRecording, retryTranscription } = voiceInput;

  return (
    <View style={styles.row}>
      <IconButton
        icon="trash"
        label="Discard recording"
        variant="tinted"
        onPress={discardRecording}
      />
      <View style={styles.frame}>
        {status === 'recording' && <LevelMeter progressStore={progressStore} />}
        {status === 'transcribing' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {status === 'failed' && <Icon name="error" color="danger" />}
        {status !== 'recording' && (
          <AppText role="status" color="textMuted" style={styles.statusText}>
            {status === 'failed' ? 'Not sent yet' : 'Listening back…'}
          </AppText>
        )}
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.outline,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  statusText: { flex: 1 },
}));
