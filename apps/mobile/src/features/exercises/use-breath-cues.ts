import type { BreathPhase } from '@tendril/domain/exercises/exercise';
import { useEffect } from 'react';

import { playHaptic } from '@/lib/haptics';
import { speakText, stopSpeaking } from '@/lib/speech';
import { useAnnouncement } from '@/lib/use-announcement';

const PHASE_HAPTICS = { inhale: 'medium', hold: 'selection', exhale: 'soft' } as const;

interface CueOptions {
  hasHaptics: boolean;
  hasSpeech: boolean;
}

/** Signals the start of each phase, so the exercise can be followed without the screen. */
export function useBreathCues(
  phase: BreathPhase | null,
  { hasHaptics, hasSpeech }: CueOptions,
): void {
  // A screen reader would talk over the spoken cue.
  useAnnouncement(hasSpeech ? null : phase?.cue);

  useEffect(() => {
    if (phase && hasHaptics) playHaptic(PHASE_HAPTICS[phase.kind]);
  }, [phase, hasHaptics]);

  useEffect(() => {
    if (!phase || !hasSpeech) return;
    void speakText(phase.cue);
    return () => void stopSpeaking();
  }, [phase, hasSpeech]);
}
