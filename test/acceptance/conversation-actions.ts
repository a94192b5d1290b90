import { getDayId, getSessionConversationId } from '@tendril/domain/ids';
import { screen } from '@testing-library/react-native';

import { DEFAULT_REPLY } from '../fakes/fake-ai-client';
import {
  createTestMember,
  pressButton,
  renderApp,
  seedConversation,
  seedMessages,
  typeText,
  type TestUser,
} from '../support/acceptance';

export async function openChat(user?: TestUser) {
  const app = await renderApp({ user, initialUrl: '/chat' });
  await screen.findByText(/free messages? left today/);
  return app;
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
  await typeText('Message', text);
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

export function findReply(text = DEFAULT_REPLY) {
  return screen.findByLabelText(`Pip: ${text}`);
}
