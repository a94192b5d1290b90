import type { ExerciseId } from '../records';
import { BOX_BREATHING, CYCLIC_SIGHING, LONG_EXHALE } from './breathing-exercises';
import type { Exercise, ExerciseNeed } from './exercise';
import { FIVE_SENSES, MUSCLE_RELEASE, NOTICE_AND_REFOCUS } from './grounding-exercises';
import {
  BEDTIME_LIST,
  THREE_GOOD_THINGS,
  VALUES,
  WORRY_POSTPONEMENT,
} from './journaling-exercises';
import { NAMING_A_THOUGHT, SELF_COMPASSION_BREAK, THOUGHT_RECORD } from './reframe-exercises';

export const EXERCISES: Record<ExerciseId, Exercise> = {
  'long-exhale': LONG_EXHALE,
  'box-breathing': BOX_BREATHING,
  'cyclic-sighing': CYCLIC_SIGHING,
  'five-senses': FIVE_SENSES,
  'notice-and-refocus': NOTICE_AND_REFOCUS,
  'muscle-release': MUSCLE_RELEASE,
  'worry-postponement': WORRY_POSTPONEMENT,
  'bedtime-list': BEDTIME_LIST,
  'three-good-things': THREE_GOOD_THINGS,
  values: VALUES,
  'thought-record': THOUGHT_RECORD,
  'naming-a-thought': NAMING_A_THOUGHT,
  'self-compassion-break': SELF_COMPASSION_BREAK,
};

/** Looks up an id from outside the type system, such as a route parameter. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return Object.values(EXERCISES).find((exercise) => exercise.id === exerciseId);
}

/** Exercises whose primary need is `need` come first. */
export function listExercisesForNeed(need: ExerciseNeed): Exercise[] {
  return Object.values(EXERCISES)
    .filter((exercise) => exercise.needs.includes(need))
    .sort((first, second) => first.needs.indexOf(need) - second.needs.indexOf(need));
}
