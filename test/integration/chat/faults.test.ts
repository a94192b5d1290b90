import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';

import { AiError } from '../../../services/functions/src/ai/ai-client';
import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { getMessagesCollection } from '../../../services/functions/src/lib/user-refs';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import { sendMessage, startStalledTurn, writeMessage } from '../../support/chat-turns';
import {
  createTestUser,
  deferAnswer,
  readCounter,
  readMessages,
  readTexts,
} from '../../support/integration';

describe('a failing model', () => {
  it.each([
    ['times out', new AiError('timeout')],
    ['answers 429', new AiError('unavailable')],
    ['refuses', new AiError('refused')],
    ['returns nothing', ['', ' \n']],
  ])('fails the message when it %s', async (_fault, answer) => {
    const user = await createTestUser();
    user.aiClient.setAnswer('reply', answer);

    await expect(sendMessage(user, 'Long day')).rejects.toThrow(AiError);

    expect(await readMessages(user)).toMatchObject([{ text: 'Long day', status: 'failed' }]);
  });

  it.each(['timeout', 'truncated'] as const)(
    'leaves no partial reply when the stream ends with %s',
    async (code) => {
      const user = await createTestUser();
      const { finishTurn } = await startStalledTurn(user);

      await expect(finishTurn(new AiError(code))).rejects.toThrow(AiError);

      expect(await readMessages(user)).toMatchObject([{ text: 'Long day', status: 'failed' }]);
    },
  );

  it('gives one reply and one count after an immediate Retry', async () => {
    const user = await createTestUser();
    user.aiClient.queueFailures('reply', 'timeout');
    const request = await writeMessage(user, 'Long day');
    await expect(chatReply(user, request)).rejects.toThrow(AiError);

    await chatReply(user, request);

    expect(await readTexts(user)).toEqual(['Long day', DEFAULT_REPLY]);
    expect(await readCounter(user)).toMatchObject({ messagesSent: 1 });
  });
});

describe('a function that stops during a reply', () => {
  it('keeps its lease until the reply timeout', async () => {
    const user = await createTestUser();
    const { request } = await startStalledTurn(user);

    user.clock.advanceBy(REPLY_TIMEOUT_MS - 1);

    await expect(chatReply(user, request)).rejects.toMatchObject({ reason: 'replyInProgress' });
  });

  it('is replaced by a Retry, with one reply and one count', async () => {
    const user = await createTestUser();
    const { request } = await startStalledTurn(user);
    user.clock.advanceBy(REPLY_TIMEOUT_MS);

    await chatReply(user, request);

    expect(await readTexts(user)).toEqual(['Long day', DEFAULT_REPLY]);
    expect(await readCounter(user)).toMatchObject({ messagesSent: 1 });
  });

  it('loses its partial reply as soon as a Retry starts', async () => {
    const user = await createTestUser();
    const { request } = await startStalledTurn(user);
    user.clock.advanceBy(REPLY_TIMEOUT_MS);
    const reply = deferAnswer(user, 'reply');

    const retry = chatReply(user, request);
    await reply.requested;

    expect(await readTexts(user)).toEqual(['Long day']);
    reply.resolve(DEFAULT_REPLY);
    await retry;
  });

  it.each([
    ['finishes', 'Stale ending.'],
    ['fails', new AiError('timeout')],
  ])('leaves the reply of a Retry alone when it later %s', async (_outcome, lastChunk) => {
    const user = await createTestUser();
    const { request, finishTurn } = await startStalledTurn(user);
    user.clock.advanceBy(REPLY_TIMEOUT_MS);
    await chatReply(user, request);

    await Promise.allSettled([finishTurn(lastChunk)]);

    expect(await readMessages(user)).toMatchObject([
      { status: 'sent' },
      { status: 'sent', text: DEFAULT_REPLY },
    ]);
  });
});

describe('the app and a turn', () => {
  it('clears the failed status with a late reply', async () => {
    const user = await createTestUser();
    const { request, finishTurn } = await startStalledTurn(user);
    const messageRef = getMessagesCollection(user, request.conversationId).doc(request.messageId);
    await messageRef.update({ status: 'failed' });
    user.clock.advanceBy(REPLY_TIMEOUT_MS + 1000);

    await finishTurn('Second sentence.');

    expect(await readMessages(user)).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
  });

  it('answers once when two devices retry at the same time', async () => {
    const user = await createTestUser();
    const request = await writeMessage(user, 'Long day');

    await Promise.allSettled([chatReply(user, request), chatReply(user, request)]);

    expect(user.aiClient.getRequests('reply')).toHaveLength(1);
    expect(await readTexts(user)).toEqual(['Long day', DEFAULT_REPLY]);
    expect(await readCounter(user)).toMatchObject({ messagesSent: 1 });
  });
});
