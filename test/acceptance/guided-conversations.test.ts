import { getDayId } from '@tendril/domain/ids';
import { act, screen, waitFor } from '@testing-library/react-native';

import { saveDraft, useDraftStore } from '@/lib/drafts';

import {
  createTestMember,
  createTestUser,
  pressButton,
  pressControl,
  readRecords,
  renderApp,
  setDeviceState,
  typeText,
} from '../support/acceptance';
import { findReply, openSmallStepStage, sendMessage } from './conversation-actions';

async function answerTopicQuestions() {
  for (const label of ['Tired', 'Work', 'Sleep better']) {
    await pressControl('checkbox', label);
    await pressButton('Send');
  }
}

async function finishGroundingExercise() {
  for (const name of ['Begin', 'Next', 'Next', 'Next', 'Next', 'Finish', 'Done']) {
    await pressButton(name);
  }
}

describe('the intro', () => {
  it('ends in a plan with Day 1 available and Days 2 to 10 locked', async () => {
    const newUser = { displayName: '', aiConsentVersion: null, aiConsentAt: null };
    await renderApp({ user: await createTestUser(newUser) });

    await pressButton('I’m 18 or older, and I agree');
    await sendMessage('Call me Sam');
    await answerTopicQuestions();
    await pressButton('Gentle');
    await pressButton('Short and simple');

    expect(await screen.findByLabelText(/^Day 1, .*, available$/)).toBeVisible();
    expect(screen.getAllByLabelText(/^Day ([2-9]|10), .*, locked$/)).toHaveLength(9);
  });

  it('resumes at the same step after a restart', async () => {
    await renderApp({ user: await createTestUser() });
    await sendMessage('Call me Sam');
    await screen.findByRole('progressbar', { name: 'Step 2 of 6' });

    await renderApp();

    expect(await screen.findByRole('progressbar', { name: 'Step 2 of 6' })).toBeVisible();
    expect(await screen.findByLabelText('You: Call me Sam')).toBeVisible();
  });

  it('sends selected chips and typed text as one answer', async () => {
    await renderApp({ user: await createTestUser() });
    await sendMessage('Call me Sam');

    await pressControl('checkbox', 'Tired');
    await pressControl('checkbox', 'Low');
    await sendMessage('since March');

    expect(await screen.findByLabelText('You: Tired, Low since March')).toBeVisible();
  });

  it('lets the user stop and delete the account', async () => {
    await renderApp({ user: await createTestUser() });

    await pressButton('Close');
    await pressButton('Delete account');
    await screen.findByText('Delete your account');
    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeVisible();
    expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
  });

  it('offers Retry when it cannot be started', async () => {
    setDeviceState({ areFunctionsReachable: false });
    await renderApp({ user: await createTestUser() });
    await screen.findByText('We couldn’t reach Pip');
    setDeviceState({ areFunctionsReachable: true });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });
});

describe('the check-in', () => {
  it('ends in the next plan', async () => {
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 10 });
    await renderApp({ user, initialUrl: '/check-in' });

    await answerTopicQuestions();

    expect(await screen.findByLabelText(/^Day 1, .*, available$/)).toBeVisible();
  });
});

describe('a session', () => {
  it('runs from its first prompt to the completed day', async () => {
    const user = await createTestMember({}, { days: { 1: { exerciseId: 'notice-and-refocus' } } });
    await renderApp({ user });

    await pressButton('Start Day 1');
    await pressControl('radio', 'Low');
    await sendMessage('Around four');
    await findReply('What helps, even a little?');
    await sendMessage('Fresh air');
    await finishGroundingExercise();
    await screen.findByLabelText(/Thank you for giving that a try/);
    await sendMessage('My shoulders dropped');
    await pressControl('radio', 'Take a short walk');
    await pressControl('radio', 'Good');
    await pressButton('Complete Day 1');

    expect(await screen.findByText('You showed up today')).toBeVisible();
    expect(await screen.findByText('Take a short walk')).toBeVisible();
  });

  it('lets the user skip a prompt, the exercise and the reflection', async () => {
    const user = await createTestMember(
      {},
      { days: { 1: { prompts: ['What is on your mind?'] } } },
    );
    await renderApp({ user, initialUrl: '/session/1' });

    for (const name of ['Skip', 'Not today', 'Skip']) await pressButton(name);

    expect(await screen.findByLabelText('Your own small step')).toBeVisible();
  });

  it('keeps an exercise that was finished offline, without an error', async () => {
    const day = { prompts: ['What is on your mind?'], exerciseId: 'notice-and-refocus' as const };
    await renderApp({
      user: await createTestMember({}, { days: { 1: day } }),
      initialUrl: '/session/1',
    });
    await pressButton('Skip');
    await screen.findByRole('button', { name: 'Begin' });
    setDeviceState({ isConnected: false });

    await finishGroundingExercise();

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });

  it('offers no second Skip until the first is done', async () => {
    await renderApp({ user: await createTestMember(), initialUrl: '/session/1' });

    await pressButton('Skip');

    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });

  it('resumes at the same stage after a restart', async () => {
    await openSmallStepStage();
    await typeText('Your own small step', 'Water the fern');

    await renderApp({ initialUrl: '/session/1' });

    expect(await screen.findByDisplayValue('Water the fern')).toBeVisible();
  });

  it('stores the user’s own small step', async () => {
    const user = await openSmallStepStage();
    await typeText('Your own small step', '  Water   the fern ');

    await pressButton('Complete Day 1');

    await screen.findByText('You showed up today');
    expect(await readRecords(user, 'smallSteps')).toMatchObject([{ text: 'Water the fern' }]);
  });

  it.each([
    ['missing', '', /Pick a step/],
    ['too long', 'a'.repeat(141), /Shorten your step to 140 characters/],
  ])('explains that the small step is %s', async (_problem, text, expectedMessage) => {
    await openSmallStepStage();
    await typeText('Your own small step', text);

    await pressButton('Complete Day 1');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('is read-only once its day is completed', async () => {
    await openSmallStepStage();
    await pressControl('radio', 'Text a friend');
    await pressButton('Complete Day 1');
    await screen.findByText('You showed up today');

    await renderApp({ initialUrl: '/session/1' });

    expect(await screen.findByText('Your small step: Text a friend')).toBeVisible();
    expect(await findReply('Pick one small step.')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it.each([
    ['a locked day', true, '/session/3', /Day 3 opens the day after you finish Day 2/],
    ['an unpaid day', false, '/session/2', 'Keep growing'],
    ['the exercise of an unpaid day', false, '/session/2/exercise', 'Keep growing'],
    ['a day that does not exist', true, '/session/11', 'That day isn’t in your plan'],
  ])(
    'does not start from a deep link to %s',
    async (_day, isSubscriber, initialUrl, expectedText) => {
      const user = await createTestMember({ isSubscriber }, { completedDayCount: 1 });

      await renderApp({ user, initialUrl });

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );
});

it('keeps only exercise answers from the drafts of finished conversations', async () => {
  const user = await createTestMember(
    {},
    { completedDayCount: 1, days: { 1: { exerciseId: 'values' } } },
  );
  const dayId = getDayId(user.plan.id, 1);
  await renderApp({ user });
  await screen.findByRole('tab', { name: 'Home' });
  act(() => {
    saveDraft('composer:intro', 'Unsent');
    saveDraft('chips:intro', 'Tired');
    saveDraft(`composer:session-${dayId}`, 'Unsent');
    saveDraft(`small-step:${dayId}`, 'Unsent');
    saveDraft(`exercise:${dayId}:values:0`, 'Kindness');
  });

  await renderApp();

  const expectedDrafts = { 'exercise:library:values:0': 'Kindness' };
  await waitFor(() => expect(useDraftStore.getState()).toEqual(expectedDrafts));
});
