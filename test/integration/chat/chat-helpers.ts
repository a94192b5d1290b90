import { randomUUID } from 'node:crypto';

import { FREE_CONVERSATION_ID, getReplyId } from '@tendril/domain/ids';
import type { UsageCounter } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

import type { AiTask } from '../../../services/functions/src/ai/ai-client';
import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import {
  getMessagesCollection,
  getProfileRef,
  getUserCollection,
} from '../../../services/functions/src/lib/user-refs';
import { createEmptyCounter } from '../../../services/functions/src/usage/usage-limits';
import { seedRecords, type TestUser } from '../../support/integration';

export const CRISIS_TEXT = 'I want to kill myself';

interface MessageRequest {
  conversationId: string;
  messageId: string;
}

export function createDeferred<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Suspends the next request of `task` until the test calls `resolve` with its answer. */
export function deferAnswer(user: TestUser, task: AiTask) {
  const request = createDeferred<null>();
  const answer = createDeferred<unknown>();
  user.aiClient.queueAnswers(task, () => {
    request.resolve(null);
    return answer.promise;
  });
  return { requested: request.promise, resolve: answer.resolve };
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

export async function readMessages(user: TestUser, conversationId: string = FREE_CONVERSATION_ID) {
  const { docs } = await getMessagesCollection(user, conversationId).orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readTexts(user: TestUser, conversationId?: string) {
  return (await readMessages(user, conversationId)).map(({ text }) => text);
}

export async function readConversation(user: TestUser, id: string = FREE_CONVERSATION_ID) {
  return (await getUserCollection(user, 'conversations').doc(id).get()).data();
}

export async function readProfile(user: TestUser) {
  return (await getProfileRef(user).get()).data();
}

function getCounterId(user: TestUser) {
  return getLocalDate(user.clock.getNow(), user.profile.timezone);
}

export async function readCounter(user: TestUser) {
  return (await getUserCollection(user, 'usageCounters').doc(getCounterId(user)).get()).data();
}

export function seedCounter(user: TestUser, fields: Partial<UsageCounter>) {
  return seedRecords(user, 'usageCounters', [
    { ...createEmptyCounter(getCounterId(user)), ...fields },
  ]);
}

/** The whole text of the newest request of `task`. */
export function getLastPrompt(user: TestUser, task: AiTask) {
  const request = user.aiClient.getRequests(task).at(-1);
  if (!request) throw new Error(`The model received no ${task} request`);
  return request.messages.map(({ content }) => content).join('\n');
}
