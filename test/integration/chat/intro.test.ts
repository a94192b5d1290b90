import { getCheckInConversationId, INTRO_CONVERSATION_ID } from '@tendril/domain/ids';

import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { startConversation } from '../../../services/functions/src/chat/start-conversation';
import { getUserCollection } from '../../../services/functions/src/lib/user-refs';
import { deleteMemory } from '../../../services/functions/src/memory/delete-memory';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import {
  sendMessage,
  sendMessages,
  startStalledTurn,
  writeMessage,
} from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  getLastPrompt,
  readConversation,
  readCounter,
  readProfile,
  readTexts,
  seedMemories,
  seedPlan,
  type TestUser,
} from '../../support/integration';

const ANSWERS = [
  'call me robin',
  'Wired and tired',
  'Work, Sleep\nand my landlord',
  'Feel calmer',
  'Playful',
  'A little longer',
];

async function startIntro(answers: string[] = []) {
  const user = await createTestUser({ displayName: '' });
  await startConversation(user, { kind: 'intro' });
  await sendMessages(user, answers, INTRO_CONVERSATION_ID);
  return user;
}

async function startCheckIn() {
  const user = await createTestUser({ isSubscriber: true });
  const { plan } = await seedPlan(user, { completedDayCount: 10 });
  await startConversation(user, { kind: 'checkIn' });
  return { user, conversationId: getCheckInConversationId(plan.id) };
}

async function readAnswers(user: TestUser, conversationId: string = INTRO_CONVERSATION_ID) {
  return (await getUserCollection(user, 'introAnswers').doc(conversationId).get()).data();
}

describe('the intro', () => {
  it('responds to an answer before it asks the next question', async () => {
    const user = await startIntro(['call me robin']);

    expect(await readTexts(user, INTRO_CONVERSATION_ID)).toEqual([
      expect.stringContaining('I’m Pip'),
      'What should I call you?',
      'call me robin',
      DEFAULT_REPLY,
      'How have you been feeling lately, Robin?',
    ]);
  });

  it('gives the model the name in the turn that states it', async () => {
    const user = await startIntro(['call me robin']);

    expect(getLastPrompt(user, 'reply')).toContain('"name":"Robin"');
  });

  it('stores the preferences in the profile', async () => {
    const user = await startIntro(ANSWERS);

    expect(await readProfile(user)).toMatchObject({
      displayName: 'Robin',
      tone: 'playful',
      replyLength: 'medium',
    });
  });

  it('completes introAnswers with the sixth answer', async () => {
    const user = await startIntro(ANSWERS);

    expect(await readAnswers(user)).toMatchObject({
      feelings: ['Wired and tired'],
      stressors: ['Work', 'Sleep', 'and my landlord'],
      goals: ['Feel calmer'],
      completedAt: user.clock.getNow(),
    });
  });

  it('takes nothing from the free message quota', async () => {
    const user = await startIntro(['Robin']);

    expect(await readCounter(user)).toMatchObject({ messagesSent: 0 });
  });

  it('refuses a message once it is done', async () => {
    const user = await startIntro(ANSWERS);

    const result = sendMessage(user, 'One more thing', INTRO_CONVERSATION_ID);

    await expect(result).rejects.toMatchObject({ reason: 'wrongState' });
  });

  it('resumes at the same step when it is started again', async () => {
    const user = await startIntro(['Robin']);

    await startConversation(user, { kind: 'intro' });

    expect(await readConversation(user, INTRO_CONVERSATION_ID)).toMatchObject({
      stage: 'feelings',
    });
  });

  it('neither advances nor stores a crisis answer', async () => {
    const user = await startIntro(['Robin', CRISIS_TEXT]);

    expect(await readConversation(user, INTRO_CONVERSATION_ID)).toMatchObject({
      stage: 'feelings',
    });
    expect(await readAnswers(user)).toMatchObject({ feelings: [], freeText: '' });
  });

  it.each(['Yes, I’m safe', 'My sister is with me', 'Sí', '👍'])(
    'does not take %j after a crisis reply as the answer to its own question',
    async (text) => {
      const user = await startIntro(['Robin', CRISIS_TEXT, text, 'Worn out']);

      expect(await readAnswers(user)).toMatchObject({ feelings: ['Worn out'], freeText: '' });
    },
  );

  it('tells the model which question is still open after a crisis', async () => {
    const user = await startIntro([CRISIS_TEXT, 'Yes, I’m safe']);

    expect(getLastPrompt(user, 'reply')).toContain('"question":"What should I call you?"');
  });

  it('goes on with a chip answer after a crisis', async () => {
    const user = await startIntro(['Robin', CRISIS_TEXT, 'Tired']);

    expect(await readAnswers(user)).toMatchObject({ feelings: ['Tired'] });
  });

  it('does not ask the next question when a later crisis is answered before a chip answer', async () => {
    const user = await startIntro(['Robin']);
    const request = await writeMessage(user, 'Tired', INTRO_CONVERSATION_ID);
    await sendMessage(user, CRISIS_TEXT, INTRO_CONVERSATION_ID);

    await chatReply(user, request);

    expect(await readConversation(user, INTRO_CONVERSATION_ID)).toMatchObject({
      stage: 'feelings',
    });
  });

  it('keeps the question about safety open when an earlier turn ends after it', async () => {
    const user = await startIntro(['Robin']);
    const { finishTurn } = await startStalledTurn(user, INTRO_CONVERSATION_ID);
    await sendMessage(user, CRISIS_TEXT, INTRO_CONVERSATION_ID);
    await finishTurn('Second sentence.');

    await sendMessage(user, 'Yes, I’m safe', INTRO_CONVERSATION_ID);

    expect(await readAnswers(user)).toMatchObject({ feelings: [], freeText: '' });
  });

  it('advances one step when two devices answer the same question at once', async () => {
    const user = await startIntro(['Robin']);
    const requests = await Promise.all(
      ['Tired', 'Anxious'].map((text) => writeMessage(user, text, INTRO_CONVERSATION_ID)),
    );

    await Promise.all(requests.map((request) => chatReply(user, request)));

    expect(await readConversation(user, INTRO_CONVERSATION_ID)).toMatchObject({
      stage: 'stressors',
    });
  });

  it('keeps a retried answer to an earlier question as free text', async () => {
    const user = await startIntro(['Robin']);
    const unsentRequest = await writeMessage(user, 'Worn out', INTRO_CONVERSATION_ID);
    await sendMessage(user, 'Tired', INTRO_CONVERSATION_ID);

    await chatReply(user, unsentRequest);

    expect(await readAnswers(user)).toMatchObject({ stressors: [], freeText: 'Worn out' });
  });
});

describe('the check-in', () => {
  it('completes its own answers after three questions', async () => {
    const { user, conversationId } = await startCheckIn();

    await sendMessages(user, ['Mostly okay', 'Money', 'Worry less'], conversationId);

    expect(await readAnswers(user, conversationId)).toMatchObject({
      stressors: ['Money'],
      completedAt: user.clock.getNow(),
    });
  });

  it('keeps only the answers that follow a deleted memory', async () => {
    const { user, conversationId } = await startCheckIn();
    await seedMemories(user, [{ id: 'divorce', fact: 'Is going through a divorce.' }]);
    await sendMessage(user, 'Sad about the divorce', conversationId);

    await deleteMemory(user, { memoryId: 'divorce' });
    await sendMessage(user, 'Money', conversationId);

    expect(await readAnswers(user, conversationId)).toMatchObject({
      feelings: [],
      stressors: ['Money'],
    });
  });

  it.each([
    ['subscriptionRequired', false, 10],
    ['wrongState', true, 9],
  ])(
    'is refused with %s when isSubscriber is %s after %i days',
    async (reason, isSubscriber, completedDayCount) => {
      const user = await createTestUser({ isSubscriber });
      await seedPlan(user, { completedDayCount });

      await expect(startConversation(user, { kind: 'checkIn' })).rejects.toMatchObject({ reason });
    },
  );
});
