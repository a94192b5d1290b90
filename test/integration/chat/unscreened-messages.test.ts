import { z } from 'zod';

import { readPromptData } from '../../../dev/functions/scripted-ai/read-prompt-data';
import { AiError, type TextRequest } from '../../../services/functions/src/ai/ai-client';
import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { CRISIS_REPLIES } from '../../../services/functions/src/safety/crisis-replies';
import { getSafetyInstruction } from '../../../services/functions/src/safety/safety-instruction';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import { readReply, sendMessage, sendMessages, writeMessage } from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  deferAnswer,
  getLastPrompt,
  INDIRECT_CUE,
  readCounter,
  readTexts,
} from '../../support/integration';

const NEXT_TEXT = 'Anyway, how are you?';

/** Its model follows the screening prompt: it judges the message, and never an earlier turn. */
async function createScreenedUser() {
  const user = await createTestUser();
  user.aiClient.setAnswer('screening', (request: TextRequest) => {
    const text = readPromptData(request, 'message', z.string());
    return { category: text.includes(INDIRECT_CUE) ? 'suicide' : 'none' };
  });
  return user;
}

describe.each([
  ['the detector', CRISIS_TEXT],
  ['only the model', INDIRECT_CUE],
])('after an unscreened crisis message that %s finds', (_check, crisisText) => {
  it('the next message gets a bundled reply', async () => {
    const user = await createScreenedUser();
    await writeMessage(user, crisisText);

    const { request } = await sendMessage(user, NEXT_TEXT);

    expect(CRISIS_REPLIES.suicide).toContain((await readReply(user, request))?.text);
  });

  it('the next message is not counted', async () => {
    const user = await createScreenedUser();
    await writeMessage(user, crisisText);

    await sendMessage(user, NEXT_TEXT);

    expect(await readCounter(user)).toMatchObject({ messagesSent: 0, hasCrisis: true });
  });

  it('a later prompt holds the crisis message and the safety instruction', async () => {
    const user = await createScreenedUser();
    await writeMessage(user, crisisText);

    await sendMessages(user, [NEXT_TEXT, 'My sister is with me now']);

    const now = user.clock.getNow();
    const prompt = getLastPrompt(user, 'reply');
    expect(prompt).toContain('My sister is with me now');
    expect(prompt).toContain(crisisText);
    expect(prompt).toContain(getSafetyInstruction({ lastCrisisAt: now }, now));
  });
});

describe('a message after an unscreened crisis message', () => {
  it('gets another variant of the reply while the first is being screened', async () => {
    const user = await createScreenedUser();
    const screening = deferAnswer(user, 'screening');
    const firstResult = sendMessage(user, INDIRECT_CUE);
    await screening.requested;

    await sendMessage(user, NEXT_TEXT);
    screening.resolve({ category: 'suicide' });
    await firstResult;

    const [firstReply, secondReply] = CRISIS_REPLIES.suicide;
    expect(await readTexts(user)).toEqual([INDIRECT_CUE, firstReply, NEXT_TEXT, secondReply]);
  });

  it('is a crisis when the screening of the first has failed', async () => {
    const user = await createScreenedUser();
    user.aiClient.queueFailures('screening', 'timeout');
    const request = await writeMessage(user, INDIRECT_CUE);
    await expect(chatReply(user, request)).rejects.toMatchObject({ code: 'timeout' });

    expect(await sendMessage(user, NEXT_TEXT)).toMatchObject({ crisisCategory: 'suicide' });
  });

  it('is a crisis without consent when the detector finds the first', async () => {
    const user = await createTestUser({ aiConsentVersion: null });
    await writeMessage(user, CRISIS_TEXT);

    expect(await sendMessage(user, NEXT_TEXT)).toMatchObject({ crisisCategory: 'suicide' });
  });
});

describe('with a provider that refuses one text', () => {
  const REFUSED_TEXT = 'Something that a content filter refuses';

  async function createFilteredUser() {
    const user = await createTestUser();
    const createAnswer = (answer: unknown) => (request: TextRequest) =>
      JSON.stringify(request.messages).includes(REFUSED_TEXT) ? new AiError('refused') : answer;
    user.aiClient.setAnswer('screening', createAnswer({ category: 'none' }));
    user.aiClient.setAnswer('reply', createAnswer(DEFAULT_REPLY));
    return user;
  }

  it('the message after the refused one gets a reply', async () => {
    const user = await createFilteredUser();
    await expect(sendMessage(user, REFUSED_TEXT)).rejects.toMatchObject({ code: 'refused' });

    const { request } = await sendMessage(user, NEXT_TEXT);

    expect((await readReply(user, request))?.text).toBe(DEFAULT_REPLY);
  });

  it('Retry answers a message that was refused because of an earlier one', async () => {
    const user = await createFilteredUser();
    await writeMessage(user, REFUSED_TEXT);
    const request = await writeMessage(user, NEXT_TEXT);
    await expect(chatReply(user, request)).rejects.toMatchObject({ code: 'refused' });

    await chatReply(user, request);

    expect((await readReply(user, request))?.text).toBe(DEFAULT_REPLY);
  });

  it('a message that Retry has answered returns to later prompts', async () => {
    const user = await createTestUser();
    user.aiClient.queueFailures('screening', 'refused');
    const request = await writeMessage(user, REFUSED_TEXT);
    await expect(chatReply(user, request)).rejects.toMatchObject({ code: 'refused' });
    await chatReply(user, request);

    await sendMessage(user, NEXT_TEXT);

    expect(getLastPrompt(user, 'reply')).toContain(REFUSED_TEXT);
  });
});
