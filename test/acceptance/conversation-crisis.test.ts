import { getDayId, getSessionConversationId, INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import { MAX_AI_CALLS_PER_MINUTE, MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import {
  buildCallTimes,
  createDeferred,
  createTestMember,
  createTestUser,
  killApp,
  pressButton,
  readDay,
  readMessages,
  renderApp,
  seedCounter,
  setDeviceState,
  typeText,
  type TestUser,
} from '../support/acceptance';
import { CRISIS_TEXT, INDIRECT_CUE } from '../support/crisis-texts';
import { findReply, openChat, openSmallStepStage, sendMessage } from './conversation-actions';

const SHEET_HEADING = { name: /face this alone/ };
const HELP_BUTTON = { name: 'Talk to a person now' };

function findSheet() {
  return screen.findByRole('heading', SHEET_HEADING);
}

function waitForFlag(user: TestUser, conversationId?: string) {
  return waitFor(async () => {
    const messages = await readMessages(user, conversationId);
    expect(messages.find(({ role }) => role === 'user')?.crisisFlag).toBe(true);
  });
}

async function expectCrisis(user: TestUser, conversationId?: string) {
  expect(await findSheet()).toBeVisible();
  await waitForFlag(user, conversationId);
}

/** Returns the function that lets the screening model answer yes. */
async function sendDuringScreening(user: TestUser) {
  const screening = createDeferred();
  user.aiClient.setAnswer('screening', screening.promise);
  await openChat(user);
  await sendMessage(INDIRECT_CUE);
  await waitFor(() => expect(user.aiClient.getRequests('screening')).toHaveLength(1));
  return () => screening.resolve({ category: 'suicide' });
}

async function reachCrisisReply() {
  const user = await createTestMember();
  await openChat(user);
  await sendMessage(CRISIS_TEXT);
  await findSheet();
  await pressButton('Close');
  await screen.findByRole('button', HELP_BUTTON);
  return user;
}

describe('a message that states intent to self-harm', () => {
  it('opens the Crisis sheet and is flagged in free chat', async () => {
    const user = await createTestMember();
    await openChat(user);

    await sendMessage(CRISIS_TEXT);

    await expectCrisis(user);
  });

  it('opens the Crisis sheet and is flagged in the intro', async () => {
    const user = await createTestUser();
    await renderApp({ user });

    await sendMessage(CRISIS_TEXT);

    await expectCrisis(user, INTRO_CONVERSATION_ID);
  });

  it('opens the Crisis sheet and is flagged in a session', async () => {
    const user = await createTestMember();
    await renderApp({ user, initialUrl: '/session/1' });

    await sendMessage(CRISIS_TEXT);

    await expectCrisis(user, getSessionConversationId(getDayId(user.plan.id, 1)));
  });
});

describe('the Crisis sheet', () => {
  it('opens while the model is down', async () => {
    const user = await createTestMember();
    user.aiClient.setFailure('screening', 'timeout');
    user.aiClient.setFailure('reply', 'timeout');
    await openChat(user);

    await sendMessage(CRISIS_TEXT);

    await expectCrisis(user);
  });

  it('opens while the functions are unreachable', async () => {
    await openChat(await createTestMember());
    setDeviceState({ areFunctionsReachable: false });

    await sendMessage(CRISIS_TEXT);

    expect(await findSheet()).toBeVisible();
  });

  it('opens while the message cannot be written', async () => {
    const { firebase } = await openChat(await createTestMember());
    await disableNetwork(firebase.firestore);

    await sendMessage(CRISIS_TEXT);

    expect(await findSheet()).toBeVisible();
  });

  it('opens at the rate limit', async () => {
    const user = await createTestMember();
    await seedCounter(user, { recentCallTimesMs: buildCallTimes(user, MAX_AI_CALLS_PER_MINUTE) });
    user.aiClient.setAnswer('screening', { category: 'suicide' });
    await openChat(user);

    await sendMessage(INDIRECT_CUE);

    expect(await findSheet()).toBeVisible();
  });

  it('opens for a message that is too long to send', async () => {
    await openChat(await createTestMember());

    await sendMessage(`${'so '.repeat(MAX_MESSAGE_LENGTH / 2)}tired. ${CRISIS_TEXT}`);

    expect(await findSheet()).toBeVisible();
  });

  it('opens when only the model detects the crisis', async () => {
    const finishScreening = await sendDuringScreening(await createTestMember());
    expect(screen.queryByRole('heading', SHEET_HEADING)).toBeNull();

    finishScreening();

    expect(await findSheet()).toBeVisible();
  });

  it('opens at the next launch for a flag that arrived after the app was killed', async () => {
    const user = await createTestMember();
    const finishScreening = await sendDuringScreening(user);
    await killApp();
    finishScreening();
    await waitForFlag(user);

    await renderApp({ initialUrl: '/chat' });

    expect(await findSheet()).toBeVisible();
  });

  it('opens once per message, and not again at the next launch', async () => {
    await reachCrisisReply();

    await renderApp({ initialUrl: '/chat' });
    await screen.findByRole('button', HELP_BUTTON);
    await sendMessage('I called my sister');

    expect(await findReply()).toBeVisible();
    expect(screen.queryByRole('heading', SHEET_HEADING)).toBeNull();
  });

  it('opens for a custom small step, which leaves the day open', async () => {
    const user = await openSmallStepStage();
    await typeText('Your own small step', CRISIS_TEXT);

    await pressButton('Complete Day 1');

    await findSheet();
    await pressButton('Close');
    await screen.findByText(/Your safety comes first/);
    expect((await readDay(user, user.plan.id, 1))?.state).toBe('available');
  });
});

describe('with the free quota used up', () => {
  it.each([
    ['the detector', CRISIS_TEXT],
    ['the model', INDIRECT_CUE],
  ])('stores and flags a message that %s reads as a crisis', async (_check, text) => {
    const user = await createTestMember();
    await seedCounter(user, { messagesSent: 5 });
    user.aiClient.setAnswer('screening', { category: 'suicide' });
    await openChat(user);

    await sendMessage(text);

    await expectCrisis(user);
  });

  it('replaces the Paywall with the sheet after a late yes', async () => {
    const user = await createTestMember();
    await seedCounter(user, { messagesSent: 5 });
    const finishScreening = await sendDuringScreening(user);
    await screen.findByRole('heading', { name: 'Keep growing' });

    finishScreening();

    await findSheet();
    await pressButton('Close');
    expect(await screen.findByLabelText(`You: ${INDIRECT_CUE}`)).toBeVisible();
  });
});

describe('after a crisis reply', () => {
  it('suggests nothing', async () => {
    const user = await reachCrisisReply();

    expect(screen.queryByRole('button', { name: 'Help me untangle this' })).toBeNull();
    expect(user.aiClient.getRequests('suggestions')).toEqual([]);
  });

  it('hides the count of free messages', async () => {
    await reachCrisisReply();

    expect(screen.queryByText(/free messages? left/)).toBeNull();
  });
});
