import { hasHolds } from '@tendril/domain/exercises/breath-timeline';
import type { BreathingExercise } from '@tendril/domain/exercises/exercise';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { BreathingRing } from './breathing-ring';
import { ExerciseCaution } from './exercise-caution';
import { PlayerScreen } from './player-screen';
import { useBreathClock } from './use-breath-clock';
import { useBreathCues } from './use-breath-cues';

const LEAD_IN_TEXT = { cue: 'Settle in', hint: 'however you are is fine' };
const PAUSED_TEXT = { cue: 'Paused', hint: 'take all the time you need' };

/** The height of the header, the cue and the controls. */
const RESERVED_HEIGHT = 344;
const LARGE_TEXT_RESERVED_HEIGHT = 384;
const MIN_RING_DIAMETER = 144;

interface BreathingPlayerProps {
  exercise: BreathingExercise;
  onComplete: () => void;
  onClose: () => void;
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function BreathingPlayer({
  exercise,
  onComplete,
  onClose,
}: BreathingPlayerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeTextLayout();
  const clock = useBreathClock(exercise, onComplete);
  const [hasHaptics, setHasHaptics] = useState(true);
  const [hasSpeech, setHasSpeech] = useState(false);
  useBreathCues(clock.activePhase, { hasHaptics, hasSpeech });

  const { cue, hint } = clock.activePhase ?? (clock.isPaused ? PAUSED_TEXT : LEAD_IN_TEXT);
  const reservedHeight =
    (isLargeText ? LARGE_TEXT_RESERVED_HEIGHT : RESERVED_HEIGHT) +
    (hasHolds(exercise) ? SIZES.touchTarget : 0);
  const availableDiameter = Math.min(width - 2 * SPACING.xxl, height - reservedHeight);

  return (
    <PlayerScreen
      exercise={exercise}
      subtitle={`Breath ${clock.breathNumber} of ${exercise.breathCount}`}
      onClose={onClose}
      footer={
        <>
          <View style={styles.controls}>
            <IconButton
              role="switch"
              aria-checked={hasHaptics}
              label="Vibration"
              icon={hasHaptics ? 'vibration' : 'vibrationOff'}
              variant="tinted"
              onPress={() => setHasHaptics(!hasHaptics)}
            />
            <IconButton
              label={clock.isPaused ? 'Resume' : 'Pause'}
              icon={clock.isPaused ? 'play' : 'pause'}
              variant="primary"
              size="large"
              onPress={clock.togglePause}
            />
            <IconButton
              role="switch"
              aria-checked={hasSpeech}
              label="Spoken cues"
              icon={hasSpeech ? 'speaker' : 'speakerOff'}
              variant="tinted"
              onPress={() => setHasSpeech(!hasSpeech)}
            />
          </View>
          <ExerciseCaution exercise={exercise} />
        </>
      }
      contentStyle={styles.content}
    >
      {!clock.isPaused && <WakeLock />}
      <BreathingRing
        diameter={Math.max(MIN_RING_DIAMETER, availableDiameter)}
        phase={clock.activePhase}
        progress={clock.progress}
      />
      <View style={styles.cue}>
        {/* Text that wrapped in some phases would move the ring at each breath. */}
        <AppText variant="display" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {cue}
        </AppText>
        {!isLargeText && (
          <AppText variant="handwriting" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {hint}
          </AppText>
        )}
      </View>
      {hasHolds(exercise) && (
        <Chip label="Skip the holds" selected={clock.skipsHolds} onPress={clock.toggleHolds} />
      )}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  cue: { alignSelf: 'stretch', gap: SPACING.xs, marginTop: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    marginBottom: SPACING.sm,
  },
});
