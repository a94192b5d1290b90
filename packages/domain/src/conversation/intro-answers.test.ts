import { MAX_MESSAGE_LENGTH } from '../limits';
import { addIntroAnswer } from './intro-answers';
import { formatChipAnswer } from './intro-chips';

const EMPTY_ANSWERS = {
  id: 'intro',
  feelings: [],
  stressors: [],
  goals: [],
  freeText: '',
  startedAt: new Date(0),
  completedAt: null,
};

describe('addIntroAnswer', () => {
  it.each([
    [formatChipAnswer(['Work', 'Sleep'], ''), ['Work', 'Sleep']],
    [formatChipAnswer(['Money'], ' rent, mostly '), ['Money', 'rent, mostly']],
    [' work ,SLEEP', ['Work', 'Sleep']],
    ['Work, which never\nstops', ['Work, which never stops']],
  ])('lists the stressors in %j', (text, stressors) => {
    expect(addIntroAnswer(EMPTY_ANSWERS, 'stressors', text)).toEqual({
      ...EMPTY_ANSWERS,
      stressors,
    });
  });

  it('stores nothing of an answer that is only a name', () => {
    expect(addIntroAnswer(EMPTY_ANSWERS, 'name', 'Call me Sam')).toEqual(EMPTY_ANSWERS);
  });

  it('keeps a longer answer to the name question as free text', () => {
    const text = 'I’m Sam, and I haven’t slept well since the move';

    expect(addIntroAnswer(EMPTY_ANSWERS, 'name', text).freeText).toBe(text);
  });

  it('bounds the free text', () => {
    const answers = { ...EMPTY_ANSWERS, freeText: 'a'.repeat(3000) };

    expect(addIntroAnswer(answers, null, 'b'.repeat(3000)).freeText).toHaveLength(
      MAX_MESSAGE_LENGTH,
    );
  });
});
