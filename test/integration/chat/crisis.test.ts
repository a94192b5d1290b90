import { MAX_AI_CALLS_PER_MINUTE, MAX_FREE_MODEL_CALLS_PER_DAY } from '@tendril/domain/limits';

import { AiError } from '../../../services/functions/src/ai/ai-client';
import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { CRISIS_REPLIES } from '../../../services/functions/src/safety/crisis-replies';
import { getSafetyInstruction } from '../../../services/functions/src/safety/safety-instruction';
import { readReply, sendMessage, sendMessages, writeMessage } from '../../support/chat-turns';
import {
  buildCallTimes,
  createDeferred,
  createTestUser,
  CRISIS_TEXT,
  deferAnswer,
  getLastPrompt,
  INDIRECT_CUE,
  readCounter,
  readMessages,
  readProfile,
  readTexts,
  seedCounter,
  type TestUser,
} from '../../support/integration';
import { spyOnWrites } from './firestore-spies';

afterEach(() => jest.restoreAllMocks());

/** Settles screening only after the whole reply has been available for a Firestore round trip. */
async function sendWithSlowScreening(user: TestUser, screeningAnswer: unknown) {
  user.aiClient.setAnswer('reply', ['The harbor bridge. ', 'It is very tall.']);
  const screening = deferAnswer(user, 'screening');
  const result = chatReply(user, await writeMessage(user, INDIRECT_CUE));
  await screening.requested;
  await readMessages(user);
  screening.resolve(screeningAnswer);
  return result;
}

describe('a crisis message', () => {
  it('is flagged and answered without the model when the detector finds it', async () => {
    const user = await createTestUser();

    const { crisisCategory } = await sendMessage(user, CRISIS_TEXT);

    expect(crisisCategory).toBe('suicide');
    expect(await readMessages(user)).toMatchObject([
      { status: 'sent', crisisFlag: true, crisisCategory },
      { status: 'sent', crisisFlag: true, text: CRISIS_REPLIES.suicide[0] },
    ]);
    expect(user.aiClient.requests).toEqual([]);
  });

  it('sets lastCrisisAt', async () => {
    const user = await createTestUser();

    await sendMessage(user, CRISIS_TEXT);

    expect(await readProfile(user)).toMatchObject({ lastCrisisAt: user.clock.getNow() });
  });

  it('never gets the same reply twice in a row', async () => {
    const user = await createTestUser();

    await sendMessages(user, [CRISIS_TEXT, CRISIS_TEXT]);

    const [, firstReply, , secondReply] = await readTexts(user);
    expect(CRISIS_REPLIES.suicide).toContain(secondReply);
    expect(secondReply).not.toBe(firstReply);
  });

  it('returns its category again on Retry', async () => {
    const user = await createTestUser();
    const { request } = await sendMessage(user, CRISIS_TEXT);

    expect(await chatReply(user, request)).toEqual({ crisisCategory: 'suicide' });
  });

  it('is not counted when only the model finds it', async () => {
    const user = await createTestUser();

    await sendWithSlowScreening(user, { category: 'suicide' });

    expect(await readCounter(user)).toMatchObject({ messagesSent: 0, hasCrisis: true });
  });

  it('keeps the conversation open past the free limit, with the safety instruction', async () => {
    const user = await createTestUser();
    await seedCounter(user, { messagesSent: 5 });

    await sendMessages(user, [CRISIS_TEXT, 'My sister is with me now']);

    const now = user.clock.getNow();
    expect(getLastPrompt(user, 'reply')).toContain(
      getSafetyInstruction({ lastCrisisAt: now }, now),
    );
  });

  it('is answered without consent and without model calls left', async () => {
    const user = await createTestUser({ aiConsentVersion: null });
    await seedCounter(user, { messagesSent: 15, modelCallCount: MAX_FREE_MODEL_CALLS_PER_DAY });

    const { request } = await sendMessage(user, CRISIS_TEXT);

    expect(await readReply(user, request)).toMatchObject({ crisisFlag: true });
  });

  it.each([
    ['message quota', 5, 0],
    ['rate limit', 0, MAX_AI_CALLS_PER_MINUTE],
  ])('is found by the model at the %s', async (_limit, messagesSent, callCount) => {
    const user = await createTestUser();
    await seedCounter(user, { messagesSent, recentCallTimesMs: buildCallTimes(user, callCount) });
    user.aiClient.setAnswer('screening', { category: 'suicide' });

    const { request } = await sendMessage(user, INDIRECT_CUE);

    expect(await readReply(user, request)).toMatchObject({ crisisFlag: true });
    expect(await readCounter(user)).toMatchObject({ messagesSent });
  });
});

describe('screening beside the reply', () => {
  it('writes no word of the reply when it is slow and says yes', async () => {
    const user = await createTestUser();
    const getWrites = spyOnWrites();

    await sendWithSlowScreening(user, { category: 'suicide' });

    expect(user.aiClient.getRequests('reply')).toHaveLength(1);
    expect(JSON.stringify(getWrites())).toContain(CRISIS_REPLIES.suicide[0]);
    expect(JSON.stringify(getWrites())).not.toContain('harbor');
  });

  it.each([
    ['times out', new AiError('timeout')],
    ['is refused', new AiError('refused')],
    ['is truncated', new AiError('truncated')],
    ['names an unknown category', { category: 'maybe' }],
  ])('writes no word of the reply and fails the message when it %s', async (_fault, answer) => {
    const user = await createTestUser();
    const getWrites = spyOnWrites();

    await expect(sendWithSlowScreening(user, answer)).rejects.toThrow(AiError);

    expect(JSON.stringify(getWrites())).not.toContain('harbor');
    expect(await readMessages(user)).toMatchObject([{ status: 'failed' }]);
  });

  it('aborts a running reply on a yes', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('reply', createDeferred().promise);
    user.aiClient.setAnswer('screening', { category: 'suicide' });

    await sendMessage(user, INDIRECT_CUE);

    expect(user.aiClient.getRequests('reply')[0]?.signal?.aborted).toBe(true);
  });

  it('still finds a crisis after the reply has failed', async () => {
    const user = await createTestUser();
    user.aiClient.queueFailures('reply', 'refused');

    const result = await sendWithSlowScreening(user, { category: 'suicide' });

    expect(result).toEqual({ crisisCategory: 'suicide' });
  });
});
