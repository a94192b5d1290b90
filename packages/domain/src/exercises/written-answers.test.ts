import { MAX_JOURNAL_ENTRY_LENGTH } from '../limits';
import { EXERCISES } from './catalog';
import { isWrittenExercise } from './exercise';
import { BEDTIME_LIST } from './journaling-exercises';
import { formatAnswers, MAX_ANSWER_LENGTH, parseEntrySections } from './written-answers';

describe('formatAnswers', () => {
  it('leaves out the questions with blank answers', () => {
    expect(formatAnswers(BEDTIME_LIST, [' \n', ' Open the laptop ', ''])).toBe(
      'Which one will you start with?\nOpen the laptop',
    );
  });

  it.each(Object.values(EXERCISES).filter(isWrittenExercise))(
    'fits the longest answers of $id in one journal entry',
    (exercise) => {
      const answers = exercise.steps.map(() => 'a'.repeat(MAX_ANSWER_LENGTH));

      expect(formatAnswers(exercise, answers).length).toBeLessThanOrEqual(MAX_JOURNAL_ENTRY_LENGTH);
    },
  );
});

describe('parseEntrySections', () => {
  it('recovers formatted answers that contain blank lines', () => {
    const text = formatAnswers(BEDTIME_LIST, ['Dentist\n\nBins', '', 'Taxes']);

    expect(parseEntrySections({ text, exerciseId: 'bedtime-list' })).toEqual([
      { question: 'What’s waiting for you tomorrow?', answer: 'Dentist\n\nBins' },
      { question: 'What can wait for another day?', answer: 'Taxes' },
    ]);
  });

  it.each(['bedtime-list', null] as const)(
    'keeps text without a known question when exerciseId is %s',
    (exerciseId) => {
      const text = 'My own heading?\nMy own words';

      expect(parseEntrySections({ text, exerciseId })).toEqual([{ question: null, answer: text }]);
    },
  );
});
