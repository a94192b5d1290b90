import {
  buildBreathTimeline,
  getBreathPhase,
  type BreathTimeline,
  type TimedBreathPhase,
} from '@tendril/domain/exercises/breath-timeline';
import type { BreathingExercise } from '@tendril/domain/exercises/exercise';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateChange } from '@/lib/use-app-state-change';

export const LEAD_IN_MS = 3000;

interface BreathClock {
  /** Null during the lead-in and while paused. */
  activePhase: TimedBreathPhase | null;
  breathNumber: number;
  /** The fraction of the exercise that is done when `activePhase` ends. */
  progress: number;
  isPaused: boolean;
  skipsHolds: boolean;
  togglePause: () => void;
  toggleHolds: () => void;
}

/** Starts at mount, renders once per phase, and pauses when the screen is not in front. */
export function useBreathClock(exercise: BreathingExercise, onComplete: () => void): BreathClock {
  const [skipsHolds, setSkipsHolds] = useState(false);
  const [timeline, setTimeline] = useState(() => buildBreathTimeline(exercise, { skipsHolds }));
  const [elapsedMs, setElapsedMs] = useState(-LEAD_IN_MS);
  // The `performance.now()` at which `elapsedMs` is 0. Null while paused.
  const [originMs, setOriginMs] = useState<number | null>(() => performance.now() + LEAD_IN_MS);
  const completeExercise = useEffectEvent(onComplete);
  const isFocused = useIsFocused();

  const phase = elapsedMs < 0 ? null : getBreathPhase(timeline, elapsedMs);
  const breathNumber = phase?.breathNumber ?? 1;
  const phaseEndMs = phase?.endMs ?? 0;
  const isPaused = originMs === null;

  if (!isFocused && !isPaused) setOriginMs(null);
  useAppStateChange('background', () => setOriginMs(null));

  useEffect(() => {
    if (originMs === null) return;
    // Each delay is measured from `originMs`, so late timers do not accumulate drift.
    const timer = setTimeout(
      () => {
        const nextElapsedMs = Math.max(phaseEndMs, performance.now() - originMs);
        if (nextElapsedMs < timeline.durationMs) setElapsedMs(nextElapsedMs);
        else completeExercise();
      },
      originMs + phaseEndMs - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [originMs, phaseEndMs, timeline]);

  // A breath cannot be resumed in the middle of a hold or an exhale.
  function restartBreath({ phases }: BreathTimeline, { isRunning }: { isRunning: boolean }): void {
    const startMs = phases.find((item) => item.breathNumber === breathNumber)?.breathStartMs ?? 0;
    setElapsedMs(startMs);
    setOriginMs(isRunning ? performance.now() - startMs : null);
  }

  function toggleHolds(): void {
    const nextTimeline = buildBreathTimeline(exercise, { skipsHolds: !skipsHolds });
    setSkipsHolds(!skipsHolds);
    setTimeline(nextTimeline);
    restartBreath(nextTimeline, { isRunning: !isPaused });
  }

  return {
    activePhase: isPaused ? null : phase,
    breathNumber,
    progress: (isPaused ? (phase?.breathStartMs ?? 0) : phaseEndMs) / timeline.durationMs,
    isPaused,
    skipsHolds,
    togglePause: () => restartBreath(timeline, { isRunning: isPaused }),
    toggleHolds,
  };
}
