import type { BreathingExercise, BreathPhase } from './exercise';

export interface TimedBreathPhase extends BreathPhase {
  /** 1-based. */
  breathNumber: number;
  /** Offsets from the start of the exercise. */
  breathStartMs: number;
  endMs: number;
}

export interface BreathTimeline {
  phases: TimedBreathPhase[];
  durationMs: number;
}

export function hasHolds(exercise: BreathingExercise): boolean {
  return exercise.phases.some((phase) => phase.kind === 'hold');
}

/** Repeats the exercise's breath `breathCount` times, and ends with the last exhale. */
export function buildBreathTimeline(
  exercise: BreathingExercise,
  { skipsHolds }: { skipsHolds: boolean },
): BreathTimeline {
  const breath = exercise.phases.filter((phase) => !skipsHolds || phase.kind !== 'hold');
  const allPhases: TimedBreathPhase[] = [];
  let endMs = 0;
  for (let breathNumber = 1; breathNumber <= exercise.breathCount; breathNumber += 1) {
    const breathStartMs = endMs;
    for (const phase of breath) {
      endMs += phase.durationSec * 1000;
      allPhases.push({ ...phase, breathNumber, breathStartMs, endMs });
    }
  }
  const lastExhaleIndex = allPhases.findLastIndex((phase) => phase.kind === 'exhale');
  const phases = allPhases.slice(0, lastExhaleIndex + 1);
  return { phases, durationMs: phases.at(-1)?.endMs ?? 0 };
}

/** Returns null once `elapsedMs` reaches the end of the timeline. */
export function getBreathPhase(
  timeline: BreathTimeline,
  elapsedMs: number,
): TimedBreathPhase | null {
  return timeline.phases.find((phase) => elapsedMs < phase.endMs) ?? null;
}
