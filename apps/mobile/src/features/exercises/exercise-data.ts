import type { ExerciseFeedback, ExerciseId } from '@tendril/domain/records';

import { queueSave } from '@/lib/pending-writes';

/** Replaces the user's earlier answer for `exerciseId`. */
export function saveExerciseFeedback(exerciseId: ExerciseId, didHelp: boolean): void {
  const feedback: ExerciseFeedback = { id: exerciseId, didHelp, updatedAt: new Date() };
  queueSave('exerciseFeedback', feedback);
}
