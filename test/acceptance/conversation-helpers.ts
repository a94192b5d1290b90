import { FREE_CONVERSATION_ID, getDayId, getSessionConversationId } from '@tendril/domain/ids';
import type { UsageCounter } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  getMessagesCollection,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';
import { DEFAULT_REPLY } from '../fakes/fake-ai-client';
import {
  createTestMember,
  renderApp,
  seedConversation,
  seedMessages,
  seedRecords,
  type TestUser,
} from '../support/acceptance';

export async function openChat(user?: TestUser) {
  const app = await renderApp({ user, initialUrl: '/chat' });
  await screen.findByText(/free messages? left today/);
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Opens Day 1 of a new member at its last stage. */
export async function openSmallStepStage() {
  const user = await createTestMember();
  const dayId = getDayId(user.plan.id, 1);
  const id = getSessionConversationId(dayId);
  await seedConversation(user, {
    id,
    kind: 'session',
    planId: user.plan.id,
    dayId,
    stage: 'smallStep',
  });
  await seedMessages(user, [{ role: 'assistant', text: 'Pick one small step.' }], id);
  await renderApp({ user, initialUrl: '/session/1' });
  await screen.findByLabelText('Your own small step');
  return user;
}

export async function typeMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

export function findReply(text = DEFAULT_REPLY) {
  return screen.findByLabelText(`Pip: ${text}`);
}

/** The stored messages, the oldest first. */
export async function readMessages(user: TestUser, conversationId: string = FREE_CONVERSATION_ID) {
  const snapshot = await getMessagesCollection(user, conversationId).orderBy('createdAt').get();
  return Array.from(snapshot.docs, (document) => document.data());
}

function getCounterId(user: TestUser) {
  return getLocalDate(user.clock.getNow(), user.profile.timezone);
}

export async function readSentCount(user: TestUser) {
  const snapshot = await getUserCollection(user, 'usageCounters').doc(getCounterId(user)).get();
  return snapshot.data()?.messagesSent;
}

export function seedUsage(user: TestUser, fields: Partial<UsageCounter>) {
  const emptyCounter = { messagesSent: 0, modelCallCount: 0, hasCrisis: false };
  return seedRecords(user, 'usageCounters', [
    { id: getCounterId(user), ...emptyCounter, ...fields },
  ]);
}

/** A model answer that arrives when the test resolves it. */
export function createDeferred<T>() {
  let resolve: (value: T) => void = () => undefined;
  const promise = new Promise<T>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
