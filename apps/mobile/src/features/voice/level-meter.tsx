import { MAX_RECORDING_SECONDS } from '@tendril/domain/limits';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/app-text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

import { normalizeLevel, type RecordingProgress } from './recording-levels';

const BAR_COUNT = 18;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;
const WARNING_SECONDS = MAX_RECORDING_SECONDS - 10;

function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function LevelMeter({
  progressStore,
}: {
  progressStore: StoreApi<RecordingProgress>;
}): ReactElement {
  // The screen's auto-lock can be shorter than a recording, and would end it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const { durationMs, levels } = useStore(progressStore);
  const totalSeconds = Math.floor(durationMs / 1000);
  const barHeights = Array.from({ length: BAR_COUNT }, (_, index) => {
    const level = levels.at(index - BAR_COUNT) ?? -Infinity;
    return Math.max(MIN_BAR_HEIGHT, normalizeLevel(level) * MAX_BAR_HEIGHT);
  });

  return (
    <>
      <View aria-hidden style={styles.bars}>
        {barHeights.map((height, index) => (
          <View key={index} style={[styles.bar, { height }]} />
        ))}
      </View>
      <AppText
        role="timer"
        color={totalSeconds >= WARNING_SECONDS ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.timer}
      >
        {formatDuration(totalSeconds)}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.primary },
  timer: { fontVariant: ['tabular-nums'] },
}));
