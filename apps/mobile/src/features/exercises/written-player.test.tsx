import { MAX_ANSWER_LENGTH } from '@tendril/domain/exercises/written-answers';
import type { ExerciseId } from '@tendril/domain/records';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { saveJournalEntry } from '@/features/journal/journal-data';
import { useDraftStore } from '@/lib/drafts';

import { pressButton } from '../../../../../test/support/press-button';
import { ExercisePlayer } from './exercise-player';

const mockScreenText = jest.fn();

jest.mock('expo-router', () => ({}));
jest.mock('@/features/journal/journal-data', () => ({ saveJournalEntry: jest.fn() }));
jest.mock('@/features/crisis/use-text-screening', () => ({
  useTextScreening: () => mockScreenText,
}));
jest.mock('./exercise-data', () => ({}));
jest.useFakeTimers();

const WORRY_QUESTION = 'Which worry keeps coming back?';
const THOUGHT_QUESTION = 'What’s the thought that stings?';

function renderPlayer(exerciseId: ExerciseId, dayId: string | null = null) {
  render(
    <ExercisePlayer
      exerciseId={exerciseId}
      dayId={dayId}
      onFinish={jest.fn()}
      onClose={jest.fn()}
    />,
  );
}

function typeAnswer(question: string, answer: string) {
  fireEvent.changeText(screen.getByLabelText(question), answer);
}

beforeEach(() => {
  useDraftStore.setState({}, true);
  mockScreenText.mockResolvedValue('none');
});

describe('a journaling exercise', () => {
  it('saves the answers as an entry of the session’s day', async () => {
    renderPlayer('worry-postponement', 'plan-day-3');
    typeAnswer(WORRY_QUESTION, 'The rent ');

    await pressButton('Save to journal');

    expect(saveJournalEntry).toHaveBeenCalledWith(
      expect.objectContaining({
        text: `${WORRY_QUESTION}\nThe rent`,
        exerciseId: 'worry-postponement',
        dayId: 'plan-day-3',
      }),
    );
  });

  it('deletes its drafts once it is saved', async () => {
    renderPlayer('worry-postponement');
    typeAnswer(WORRY_QUESTION, 'The rent');

    await pressButton('Save to journal');

    expect(useDraftStore.getState()).toEqual({});
  });

  it.each([
    ['blank', ' \n'],
    ['oversized', 'a'.repeat(MAX_ANSWER_LENGTH + 1)],
  ])('keeps a %s answer in its field and disables saving', (_kind, answer) => {
    renderPlayer('worry-postponement');

    typeAnswer(WORRY_QUESTION, answer);

    expect(screen.getByRole('button', { name: 'Save to journal' })).toBeDisabled();
    expect(screen.getByLabelText(WORRY_QUESTION)).toHaveProp('value', answer);
  });

  it('asks to shorten an oversized answer', () => {
    renderPlayer('worry-postponement');

    typeAnswer(WORRY_QUESTION, 'a'.repeat(MAX_ANSWER_LENGTH + 1));

    expect(screen.getByText('Shorten an answer to save.')).toBeOnTheScreen();
  });

  it('offers help in place of praise when the saved answers are flagged', async () => {
    mockScreenText.mockResolvedValue('abuse');
    renderPlayer('worry-postponement');
    typeAnswer(WORRY_QUESTION, 'What he will do when he gets home');

    await pressButton('Save to journal');

    expect(screen.getByRole('button', { name: 'Talk to someone' })).toBeOnTheScreen();
    expect(screen.queryByText('Nicely done')).not.toBeOnTheScreen();
  });
});

describe('a reframe exercise', () => {
  it('needs the thought before the other questions', () => {
    renderPlayer('thought-record');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('stays at a step whose answer is oversized', () => {
    renderPlayer('thought-record');

    typeAnswer(THOUGHT_QUESTION, 'a'.repeat(MAX_ANSWER_LENGTH + 1));

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('reopens at the last answered step', async () => {
    renderPlayer('thought-record');
    typeAnswer(THOUGHT_QUESTION, 'I ruin everything');
    await pressButton('Next');
    typeAnswer('What makes it feel true?', 'I missed a deadline');
    screen.unmount();

    renderPlayer('thought-record');

    expect(screen.getByDisplayValue('I missed a deadline')).toBeOnTheScreen();
  });

  it('ends with the first thought beside the fairer one', async () => {
    renderPlayer('thought-record');
    typeAnswer(THOUGHT_QUESTION, 'I ruin everything');
    for (const name of ['Next', 'Skip', 'Skip']) await pressButton(name);
    typeAnswer('What’s a fairer way to say it?', 'I missed one deadline');

    await pressButton('Save to journal');

    expect(screen.getByText('“I ruin everything”')).toBeOnTheScreen();
    expect(screen.getByText('“I missed one deadline”')).toBeOnTheScreen();
  });

  it('does not screen cleared answers again at a skipped step', async () => {
    renderPlayer('thought-record');
    typeAnswer(THOUGHT_QUESTION, 'I ruin everything');

    for (const name of ['Next', 'Skip', 'Skip']) await pressButton(name);

    expect(mockScreenText).toHaveBeenCalledTimes(1);
  });

  it('does not ask for evidence for a flagged thought, even at a second attempt', async () => {
    mockScreenText.mockResolvedValue('suicide');
    renderPlayer('thought-record');
    typeAnswer(THOUGHT_QUESTION, 'They would be better off without me');

    for (const name of ['Next', 'Back to my writing', 'Next']) await pressButton(name);

    expect(screen.getByText('Let’s set the exercise aside')).toBeOnTheScreen();
    expect(screen.queryByText('What makes it feel true?')).not.toBeOnTheScreen();
  });
});
