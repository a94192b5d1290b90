import { getReplyId, INTRO_CONVERSATION_ID } from '@tendril/domain/ids';

import { clearChat } from '../../../services/functions/src/chat/clear-chat';
import { startConversation } from '../../../services/functions/src/chat/start-conversation';
import { suggestFollowUps } from '../../../services/functions/src/chat/suggest-follow-ups';
import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { deleteMemory } from '../../../services/functions/src/memory/delete-memory';
import { extractMemories } from '../../../services/functions/src/memory/extract-memories';
import { sendMessage, sendMessages } from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  deferAnswer,
  getLastPrompt,
  readConversation,
  readProfile,
  readRecords,
  seedMemories,
  seedMessages,
  seedPlan,
  type TestUser,
} from '../../support/integration';

const FACT = 'Has a dog called Biscuit.';

function buildAnswer(...facts: string[]) {
  return { facts: facts.map((fact) => ({ fact, messageIndex: 0 })) };
}

async function readFacts(user: TestUser) {
  return (await readRecords(user, 'memories')).map(({ fact }) => fact).sort();
}

async function startSession(user: TestUser) {
  const { plan } = await seedPlan(user);
  const session = await startConversation(user, { kind: 'session', planId: plan.id, dayNumber: 1 });
  return session.conversationId;
}

async function createUserWithMessage() {
  const user = await createTestUser();
  user.aiClient.queueAnswers('reply', 'Biscuit sounds like good company.');
  user.aiClient.setAnswer('memories', buildAnswer(FACT));
  const { request } = await sendMessage(user, 'I walked my dog Biscuit');
  return { user, messageId: request.messageId };
}

describe('extractMemories', () => {
  it('stores a fact with its source message', async () => {
    const { user, messageId } = await createUserWithMessage();

    await extractMemories(user);

    expect(await readRecords(user, 'memories')).toMatchObject([
      { fact: FACT, sourceMessageId: messageId, source: 'free', isPinned: false },
    ]);
  });

  it('names the day of a fact from a session', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('memories', buildAnswer(FACT));
    await sendMessage(user, 'Before I walk Biscuit', await startSession(user));

    await extractMemories(user);

    expect(await readRecords(user, 'memories')).toMatchObject([
      { source: 'session', sourceDayNumber: 1 },
    ]);
  });

  it('reads each message once', async () => {
    const { user } = await createUserWithMessage();

    await extractMemories(user);
    await extractMemories(user);

    expect(user.aiClient.getRequests('memories')).toHaveLength(1);
  });

  it('keeps three facts, and none that is known, too long or about a crisis', async () => {
    const { user } = await createUserWithMessage();
    await seedMemories(user, [FACT]);
    const unusable = ['has a dog called  Biscuit', 'x'.repeat(201), CRISIS_TEXT, ' '];
    user.aiClient.setAnswer('memories', buildAnswer(...unusable, 'A', 'a.', 'B', 'C', 'D'));

    await extractMemories(user);

    expect(await readFacts(user)).toEqual(['A', 'B', 'C', FACT]);
  });

  it('keeps no dose', async () => {
    const { user } = await createUserWithMessage();
    user.aiClient.setAnswer('memories', buildAnswer('Takes 50 mg of sertraline.', FACT));

    await extractMemories(user);

    expect(await readFacts(user)).toEqual([FACT]);
  });

  it('never shows the model a crisis message', async () => {
    const { user } = await createUserWithMessage();
    await sendMessages(user, [CRISIS_TEXT, 'My sister is with me now']);

    await extractMemories(user);

    expect(getLastPrompt(user, 'memories')).not.toContain(CRISIS_TEXT);
  });

  it('waits with the intro until the plan is active', async () => {
    const user = await createTestUser();
    await startConversation(user, { kind: 'intro' });
    await sendMessages(user, ['Robin', 'Tired from night shifts'], INTRO_CONVERSATION_ID);
    await extractMemories(user);
    expect(user.aiClient.getRequests('memories')).toEqual([]);

    await seedPlan(user);
    await extractMemories(user);

    expect(getLastPrompt(user, 'memories')).toContain('night shifts');
  });

  it('tries again at the next call after a model failure', async () => {
    const { user } = await createUserWithMessage();
    user.aiClient.queueFailures('memories', 'timeout');
    await expect(extractMemories(user)).rejects.toMatchObject({ code: 'timeout' });

    await extractMemories(user);

    expect(await readFacts(user)).toEqual([FACT]);
  });

  it('reads the other conversations when one keeps failing', async () => {
    const { user } = await createUserWithMessage();
    await sendMessage(user, 'Before I walk Biscuit', await startSession(user));
    user.aiClient.queueFailures('memories', 'truncated');

    await expect(extractMemories(user)).rejects.toMatchObject({ code: 'truncated' });

    expect(await readRecords(user, 'memories')).toMatchObject([{ source: 'session' }]);
  });

  it('reads the whole of a long message in a long thread', async () => {
    const user = await createTestUser();
    await seedMessages(
      user,
      Array.from({ length: 20 }, () => 'old '.repeat(400)),
    );
    await sendMessage(user, `${'A long day. '.repeat(200)}Then I walked Biscuit.`);

    await extractMemories(user);

    expect(getLastPrompt(user, 'memories')).toContain('Then I walked Biscuit.');
  });

  it('gives up on messages that the model refuses to read', async () => {
    const { user } = await createUserWithMessage();
    user.aiClient.setFailure('memories', 'refused');

    await extractMemories(user);

    expect(await readConversation(user)).toMatchObject({ needsExtraction: false });
  });

  it('keeps a message queued that arrives while it runs', async () => {
    const { user } = await createUserWithMessage();
    const answer = deferAnswer(user, 'memories');
    const extraction = extractMemories(user);
    await answer.requested;

    const { request } = await sendMessage(user, 'I start a new job on Monday');
    answer.resolve(buildAnswer(FACT));
    await extraction;

    expect(await readConversation(user)).toMatchObject({
      needsExtraction: true,
      unextractedMessageIds: [request.messageId],
    });
  });

  it.each([
    ['a memory is deleted', (user: TestUser) => deleteMemory(user, { memoryId: 'pet' })],
    ['the chat is cleared', clearChat],
    ['the account is deleted', (user: TestUser) => getProfileRef(user).delete()],
    ['another device extracts', extractMemories],
  ])('stores nothing when %s while it runs', async (_event, interrupt) => {
    const { user } = await createUserWithMessage();
    await seedMemories(user, [{ id: 'pet', fact: 'Has a pet.' }]);
    const answer = deferAnswer(user, 'memories');
    const extraction = extractMemories(user);
    await answer.requested;

    await interrupt(user);
    answer.resolve(buildAnswer('Walks a dog.'));
    await Promise.allSettled([extraction]);

    expect(await readFacts(user)).not.toContain('Walks a dog.');
  });
});

describe('deleteMemory', () => {
  it('keeps the fact, its message and the reply out of every later request', async () => {
    const { user } = await createUserWithMessage();
    await seedMemories(user, [{ id: 'dog', fact: FACT }]);

    await deleteMemory(user, { memoryId: 'dog' });
    user.aiClient.requests.length = 0;
    const { request } = await sendMessage(user, 'Hello again');
    await suggestFollowUps(user, { replyId: getReplyId(request.messageId) });
    await extractMemories(user);

    expect(user.aiClient.requests).toHaveLength(4);
    expect(JSON.stringify(user.aiClient.requests)).not.toContain('Biscuit');
  });

  it('leaves the other memories in the context', async () => {
    const user = await createTestUser();
    await seedMemories(user, [{ id: 'dog', fact: FACT }, 'Works night shifts.']);

    await deleteMemory(user, { memoryId: 'dog' });
    await sendMessage(user, 'Hello');

    expect(getLastPrompt(user, 'reply')).toContain('Works night shifts.');
  });

  it('changes nothing for a memory that is already deleted', async () => {
    const user = await createTestUser();

    await deleteMemory(user, { memoryId: 'unknown' });

    expect(await readProfile(user)).toMatchObject({ contextStartAt: null });
  });
});
