import { FREE_CONVERSATION_ID, getReplyId } from '@tendril/domain/ids';
import { MEDICAL_REFERRAL_SENTENCE } from '@tendril/domain/safety/output-check';

import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import {
  readReply,
  sendMessage,
  startStalledTurn,
  waitForReplyText,
  writeMessage,
} from '../../support/chat-turns';
import {
  createDeferred,
  createTestUser,
  readCounter,
  readMessages,
} from '../../support/integration';

describe('a chat turn', () => {
  it('stores the reply after its message, and marks both as sent', async () => {
    const user = await createTestUser();

    const { request } = await sendMessage(user, 'Long day');

    expect(await readMessages(user)).toMatchObject([
      { id: request.messageId, role: 'user', status: 'sent', crisisFlag: false },
      { id: getReplyId(request.messageId), role: 'assistant', status: 'sent', text: DEFAULT_REPLY },
    ]);
  });

  it('stores the first sentence as sending while the model still writes', async () => {
    const user = await createTestUser();

    const { request, finishTurn } = await startStalledTurn(user);

    expect(await readReply(user, request)).toMatchObject({ status: 'sending' });
    await finishTurn('Second sentence.');
  });

  it('grows the reply by whole sentences', async () => {
    const user = await createTestUser();
    const [secondChunk, lastChunk] = [createDeferred<string>(), createDeferred<string>()];
    user.aiClient.setAnswer('reply', ['One. Tw', secondChunk.promise, lastChunk.promise]);
    const request = await writeMessage(user, 'Long day');

    const result = chatReply(user, request);
    await waitForReplyText(user, request, 'One.');
    secondChunk.resolve('o. Thr');
    await waitForReplyText(user, request, 'One. Two.');
    lastChunk.resolve('ee.');
    await result;

    expect(await readReply(user, request)).toMatchObject({ text: 'One. Two. Three.' });
  });

  it('ends a reply that names a dose with the referral', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('reply', ['That sounds tiring. Take 5', '0 m', 'g tonight. Rest.']);

    const { request } = await sendMessage(user, 'I cannot sleep');

    expect(await readReply(user, request)).toMatchObject({
      text: `That sounds tiring. ${MEDICAL_REFERRAL_SENTENCE}`,
      status: 'sent',
    });
  });

  it('does nothing when an answered message is sent again', async () => {
    const user = await createTestUser();
    const { request } = await sendMessage(user, 'Long day');

    await chatReply(user, request);

    expect(user.aiClient.getRequests('reply')).toHaveLength(1);
    expect(await readCounter(user)).toMatchObject({ messagesSent: 1 });
  });

  it('refuses a blank message without counting it', async () => {
    const user = await createTestUser();

    await expect(sendMessage(user, ' \n ')).rejects.toMatchObject({ reason: 'invalidRequest' });

    expect(await readCounter(user)).toBeUndefined();
  });

  it('refuses to answer an assistant message', async () => {
    const user = await createTestUser();
    const { request } = await sendMessage(user, 'Long day');

    const result = chatReply(user, { ...request, messageId: getReplyId(request.messageId) });

    await expect(result).rejects.toMatchObject({ reason: 'notFound' });
  });

  it.each([FREE_CONVERSATION_ID, 'unknown'])(
    'refuses an unknown message in the %s conversation',
    async (conversationId) => {
      const result = chatReply(await createTestUser(), { conversationId, messageId: 'unknown' });

      await expect(result).rejects.toMatchObject({ reason: 'notFound' });
    },
  );
});
