import type { Exercise } from '@tendril/domain/exercises/exercise';
import type { ExerciseType } from '@tendril/domain/records';

const TYPE_LABELS: Record<ExerciseType, string> = {
  breathing: 'Breathing',
  grounding: 'Grounding',
  journaling: 'Writing',
  reframe: 'Rethinking',
};

/** Such as "Breathing · 2 min". */
export function describeExercise({ type, durationSec }: Exercise): string {
  return `${TYPE_LABELS[type]} · ${Math.round(durationSec / 60)} min`;
}
