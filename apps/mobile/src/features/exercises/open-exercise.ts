import type { ExerciseId } from '@tendril/domain/records';
import { router } from 'expo-router';

export function openExercise(exerciseId: ExerciseId): void {
  router.navigate({ pathname: '/exercise/[exerciseId]', params: { exerciseId } });
}
