import { randomUUID } from 'node:crypto';

import { FREE_CONVERSATION_ID, getReplyId } from '@tendril/domain/ids';
import { FieldValue } from 'firebase-admin/firestore';

import { chatReply } from '../../services/functions/src/chat/chat-reply';
import { getMessagesCollection } from '../../services/functions/src/lib/user-refs';
import { createDeferred } from './create-deferred';
import type { TestUser } from './integration';

interface MessageRequest {
  conversationId: string;
  messageId: string;
}

/** Writes a user message as the app does, and returns the request for `chatReply`. */
export async function writeMessage(
  user: TestUser,
  text: string,
  conversationId: string = FREE_CONVERSATION_ID,
): Promise<MessageRequest> {
  const messageId = randomUUID();
  await getMessagesCollection(user, conversationId).doc(messageId).create({
    id: messageId,
    role: 'user',
    text,
    inputMode: 'text',
    status: 'sending',
    createdAt: FieldValue.serverTimestamp(),
  });
  return { conversationId, messageId };
}

export async function sendMessage(user: TestUser, text: string, conversationId?: string) {
  const request = await writeMessage(user, text, conversationId);
  return { request, ...(await chatReply(user, request)) };
}

export async function sendMessages(user: TestUser, texts: string[], conversationId?: string) {
  for (const text of texts) await sendMessage(user, text, conversationId);
}

function getReplyRef(user: TestUser, { conversationId, messageId }: MessageRequest) {
  return getMessagesCollection(user, conversationId).doc(getReplyId(messageId));
}

export function waitForReplyText(user: TestUser, request: MessageRequest, text: string) {
  return new Promise<void>((resolve, reject) => {
    const unsubscribe = getReplyRef(user, request).onSnapshot((snapshot) => {
      if (snapshot.data()?.text !== text) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}

/** Starts a turn whose model stalls after one sentence, and waits until that sentence is stored. */
export async function startStalledTurn(user: TestUser, conversationId?: string) {
  const lastChunk = createDeferred<unknown>();
  user.aiClient.queueAnswers('reply', ['First sentence. ', lastChunk.promise]);
  const request = await writeMessage(user, 'Long day', conversationId);
  const result = chatReply(user, request);
  await waitForReplyText(user, request, 'First sentence.');
  const finishTurn = (chunk: unknown) => {
    lastChunk.resolve(chunk);
    return result;
  };
  return { request, finishTurn };
}

export async function readReply(user: TestUser, request: MessageRequest) {
  return (await getReplyRef(user, request).get()).data();
}
