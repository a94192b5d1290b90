import { FREE_CONVERSATION_ID, getDayId, getSessionConversationId } from '@tendril/domain/ids';
import { MAX_GUIDED_MESSAGES } from '@tendril/domain/limits';

import { advanceSession } from '../../../services/functions/src/chat/advance-session';
import { startConversation } from '../../../services/functions/src/chat/start-conversation';
import { getProfileRef, getUserCollection } from '../../../services/functions/src/lib/user-refs';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import { sendMessage, sendMessages, startStalledTurn } from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  getLastPrompt,
  readConversation,
  readDay,
  readTexts,
  seedPlan,
  type TestUser,
} from '../../support/integration';

const PLAN_ID = 'plan-1';
const SESSION_ID = getSessionConversationId(getDayId(PLAN_ID, 1));
const SKIP_FIRST_PROMPT = {
  conversationId: SESSION_ID,
  stage: 'prompt',
  promptIndex: 0,
  outcome: 'skipped',
} as const;
const FINISH_EXERCISE = { ...SKIP_FIRST_PROMPT, stage: 'exercise', outcome: 'finished' } as const;

function openDay(user: TestUser, dayNumber: number) {
  return startConversation(user, { kind: 'session', planId: PLAN_ID, dayNumber });
}

async function startFirstDay(answers: string[] = []) {
  const user = await createTestUser();
  await seedPlan(user, { id: PLAN_ID });
  await openDay(user, 1);
  await sendMessages(user, answers, SESSION_ID);
  return user;
}

describe('opening a session', () => {
  it('writes the introduction and the first prompt once for two devices', async () => {
    const user = await createTestUser();
    const { days } = await seedPlan(user, { id: PLAN_ID });

    await Promise.all([openDay(user, 1), openDay(user, 1)]);

    expect(await readTexts(user, SESSION_ID)).toEqual([days[0]?.introduction, days[0]?.prompts[0]]);
  });

  it('sets startedAt only the first time', async () => {
    const user = await startFirstDay();
    const startedAt = user.clock.getNow();
    user.clock.advanceBy(60_000);

    await openDay(user, 1);

    expect(await readDay(user, PLAN_ID, 1)).toMatchObject({ startedAt });
  });

  it.each([
    ['subscriptionRequired', { isSubscriber: false }, { isNextDayLocked: false }],
    ['dayLocked', { isSubscriber: true }, { isNextDayLocked: true }],
    ['notFound', { isSubscriber: true }, { id: 'another-plan' }],
  ])('refuses Day 2 with %s', async (reason, userOptions, planOptions) => {
    const user = await createTestUser(userOptions);
    await seedPlan(user, { id: PLAN_ID, completedDayCount: 1, ...planOptions });

    await expect(openDay(user, 2)).rejects.toMatchObject({ reason });
  });

  it('continues a started session after the subscription expires', async () => {
    const user = await createTestUser({ isSubscriber: true });
    await seedPlan(user, { id: PLAN_ID, completedDayCount: 1 });
    await openDay(user, 2);
    await getProfileRef(user).update({ isSubscriber: false });

    const { conversationId } = await openDay(user, 2);
    await sendMessage(user, 'Mornings', conversationId);

    expect(await readConversation(user, conversationId)).toMatchObject({ promptIndex: 1 });
  });
});

describe('a running session', () => {
  it('stores the reflection on the day and reaches the small step', async () => {
    const user = await startFirstDay(['Mornings', 'Tea']);
    await advanceSession(user, FINISH_EXERCISE);

    await sendMessage(user, 'A bit slower', SESSION_ID);

    expect(await readDay(user, PLAN_ID, 1)).toMatchObject({ reflection: 'A bit slower' });
    expect(await readConversation(user, SESSION_ID)).toMatchObject({ stage: 'smallStep' });
  });

  it('replies to a message in the exercise stage and stays there', async () => {
    const user = await startFirstDay(['Mornings', 'Tea', 'Do I have to close my eyes?']);

    expect((await readTexts(user, SESSION_ID)).at(-1)).toBe(DEFAULT_REPLY);
    expect(await readConversation(user, SESSION_ID)).toMatchObject({ stage: 'exercise' });
  });

  it('stays at the prompt after a crisis answer', async () => {
    const user = await startFirstDay([CRISIS_TEXT]);

    expect(await readConversation(user, SESSION_ID)).toMatchObject({
      stage: 'prompt',
      promptIndex: 0,
      userMessageCount: 0,
    });
  });

  it('takes an answer to the prompt that a skip opened after a crisis', async () => {
    const user = await startFirstDay([CRISIS_TEXT]);
    await advanceSession(user, SKIP_FIRST_PROMPT);

    await sendMessage(user, 'Maybe a walk', SESSION_ID);

    expect(await readConversation(user, SESSION_ID)).toMatchObject({ stage: 'exercise' });
  });

  it('gives the model the suggested steps', async () => {
    const user = await startFirstDay(['Mornings', 'Tea']);
    await advanceSession(user, FINISH_EXERCISE);

    await sendMessages(user, ['A bit slower', 'Which step is the easiest?'], SESSION_ID);

    expect(getLastPrompt(user, 'reply')).toContain('Take a short walk');
  });

  it('skips one prompt on a double tap', async () => {
    const user = await startFirstDay();

    await advanceSession(user, SKIP_FIRST_PROMPT);
    await advanceSession(user, SKIP_FIRST_PROMPT);

    expect(await readConversation(user, SESSION_ID)).toMatchObject({ promptIndex: 1 });
  });

  it('advances once when a prompt is skipped during the reply to its answer', async () => {
    const user = await startFirstDay();
    const { finishTurn } = await startStalledTurn(user, SESSION_ID);

    await advanceSession(user, SKIP_FIRST_PROMPT);
    await finishTurn('Second sentence.');

    expect(await readConversation(user, SESSION_ID)).toMatchObject({ promptIndex: 1 });
  });

  it('can be finished past the message limit, with screening and no model reply', async () => {
    const user = await startFirstDay();
    const conversationRef = getUserCollection(user, 'conversations').doc(SESSION_ID);
    await conversationRef.update({ userMessageCount: MAX_GUIDED_MESSAGES });

    await sendMessages(user, ['Mornings', 'Tea'], SESSION_ID);
    await advanceSession(user, FINISH_EXERCISE);
    await sendMessage(user, 'A bit slower', SESSION_ID);

    expect(await readConversation(user, SESSION_ID)).toMatchObject({ stage: 'smallStep' });
    expect(user.aiClient.requests.map(({ task }) => task)).toEqual(Array(3).fill('screening'));
  });

  it('refuses to advance a conversation that is no session', async () => {
    const request = { ...SKIP_FIRST_PROMPT, conversationId: FREE_CONVERSATION_ID };

    const result = advanceSession(await createTestUser(), request);

    await expect(result).rejects.toMatchObject({ reason: 'notFound' });
  });
});
