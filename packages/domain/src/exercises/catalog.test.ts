import { detectCrisis } from '../index';
import { EXERCISE_IDS } from '../records';
import { EXERCISES, findExercise, listExercisesForNeed } from './catalog';
import { EXERCISE_NEEDS, isWrittenExercise } from './exercise';
import { formatAnswers } from './written-answers';

describe('the exercise catalog', () => {
  it.each(EXERCISE_IDS)('stores %s under its own id', (exerciseId) => {
    expect(findExercise(exerciseId)).toBe(EXERCISES[exerciseId]);
  });

  it.each(['', 'unknown', 'constructor', '__proto__'])(
    'finds no exercise for the id "%s"',
    (exerciseId) => {
      expect(findExercise(exerciseId)).toBeUndefined();
    },
  );

  it.each(EXERCISE_NEEDS)('offers at least three exercises for %s', (need) => {
    expect(listExercisesForNeed(need).length).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.values(EXERCISES).filter(isWrittenExercise))(
    'words the questions of $id so that they do not trigger the crisis detector',
    (exercise) => {
      const answers = exercise.steps.map(() => 'Tea');

      expect(detectCrisis(formatAnswers(exercise, answers))).toBeNull();
    },
  );
});
