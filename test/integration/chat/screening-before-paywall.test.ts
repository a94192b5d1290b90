import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { FREE_MESSAGES_ON_CRISIS_DAY } from '@tendril/domain/limits';

import { AiError } from '../../../services/functions/src/ai/ai-client';
import { clearChat } from '../../../services/functions/src/chat/clear-chat';
import { deleteMemory } from '../../../services/functions/src/memory/delete-memory';
import { screenUserText } from '../../../services/functions/src/safety/screen-user-text';
import { readReply, sendMessage } from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  getLastPrompt,
  INDIRECT_CUE,
  readConversation,
  seedCounter,
  seedMemories,
} from '../../support/integration';

const EARLIER_CUE = 'I lost my job today';

async function createUserWithFlaggedText() {
  const user = await createTestUser();
  user.aiClient.queueAnswers('screening', { category: 'suicide' });
  await screenUserText(user, INDIRECT_CUE, FREE_CONVERSATION_ID);
  return user;
}

describe('the screening of a message that is not stored yet', () => {
  it('sees the earlier turns', async () => {
    const user = await createTestUser();
    await sendMessage(user, EARLIER_CUE);

    await screenUserText(user, INDIRECT_CUE, FREE_CONVERSATION_ID);

    expect(getLastPrompt(user, 'screening')).toContain(EARLIER_CUE);
  });

  it('sees no turn from before a deleted memory', async () => {
    const user = await createTestUser();
    await sendMessage(user, EARLIER_CUE);
    await seedMemories(user, [{ id: 'job', fact: 'Lost a job.' }]);
    await deleteMemory(user, { memoryId: 'job' });

    await screenUserText(user, INDIRECT_CUE, FREE_CONVERSATION_ID);

    expect(getLastPrompt(user, 'screening')).not.toContain(EARLIER_CUE);
  });

  it('reports a crisis for a conversation that does not exist', async () => {
    expect(await screenUserText(await createTestUser(), CRISIS_TEXT, 'unknown')).toBe('suicide');
  });
});

describe('a yes for a message that is not stored yet', () => {
  it.each([
    ['say no', { category: 'none' }],
    ['fail', new AiError('timeout')],
  ])('flags the stored message when a second screening would %s', async (_outcome, answer) => {
    const user = await createUserWithFlaggedText();
    await seedCounter(user, { hasCrisis: true, messagesSent: FREE_MESSAGES_ON_CRISIS_DAY });
    user.aiClient.setAnswer('screening', answer);

    const { request } = await sendMessage(user, INDIRECT_CUE);

    expect(await readReply(user, request)).toMatchObject({ crisisCategory: 'suicide' });
  });

  it('flags no other text', async () => {
    const user = await createUserWithFlaggedText();

    expect(await sendMessage(user, 'Good morning')).toMatchObject({ crisisCategory: null });
  });

  it('is deleted with the chat', async () => {
    const user = await createUserWithFlaggedText();

    await clearChat(user);

    expect(await readConversation(user)).not.toHaveProperty('flaggedText');
  });

  it('applies to one message', async () => {
    const user = await createUserWithFlaggedText();
    await sendMessage(user, INDIRECT_CUE);

    expect(await sendMessage(user, INDIRECT_CUE)).toMatchObject({ crisisCategory: null });
  });
});
