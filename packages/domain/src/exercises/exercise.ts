import type { ExerciseId } from '../records';

export const EXERCISE_NEEDS = ['calmDown', 'sleep', 'racingThoughts', 'selfKindness'] as const;
export type ExerciseNeed = (typeof EXERCISE_NEEDS)[number];

interface ExerciseDetails {
  id: ExerciseId;
  title: string;
  /** One sentence, shown to the user and given to the model when it selects a technique. */
  summary: string;
  /** Exact for breathing; an estimate for the self-paced types. */
  durationSec: number;
  /** The first is the primary need, under which the unfiltered library lists the exercise. */
  needs: ExerciseNeed[];
  /** Visible for the whole exercise. */
  caution: string;
  /** Shown after the last step. */
  closing: string;
}

export interface BreathPhase {
  kind: 'inhale' | 'hold' | 'exhale';
  durationSec: number;
  /** Lung volume at the end of the phase, from 0 (empty) to 1 (full). */
  endVolume: number;
  /** Shown, spoken and announced, so it must fit in `durationSec`. */
  cue: string;
  hint: string;
}

export interface BreathingExercise extends ExerciseDetails {
  type: 'breathing';
  /** One breath, starting from empty lungs. */
  phases: BreathPhase[];
  breathCount: number;
}

interface GroundingStep {
  title: string;
  instruction: string;
  /** The number of things to notice, for a step that counts them. */
  itemCount?: number;
}

export interface GroundingExercise extends ExerciseDetails {
  type: 'grounding';
  steps: GroundingStep[];
}

export interface WritingStep {
  /** Stored in the journal entry above its answer. */
  question: string;
  guidance: string;
  placeholder: string;
}

export interface WrittenExercise extends ExerciseDetails {
  type: 'journaling' | 'reframe';
  steps: WritingStep[];
}

export type Exercise = BreathingExercise | GroundingExercise | WrittenExercise;

export function isWrittenExercise(exercise: Exercise): exercise is WrittenExercise {
  return exercise.type === 'journaling' || exercise.type === 'reframe';
}

export function getStep<Step>(steps: Step[], stepIndex: number): Step {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex must be 0-${steps.length - 1}, got ${stepIndex}`);
  return step;
}
