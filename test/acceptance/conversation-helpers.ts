import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import type { UsageCounter } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  getMessagesCollection,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';
import { DEFAULT_REPLY } from '../fakes/fake-ai-client';
import { renderApp, seedRecords, type TestUser } from '../support/acceptance';

export async function openChat(user?: TestUser) {
  const app = await renderApp({ user, initialUrl: '/chat' });
  await screen.findByText(/free messages? left today/);
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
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
