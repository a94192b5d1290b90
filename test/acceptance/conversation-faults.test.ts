import { getReplyId } from '@tendril/domain/ids';
import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { DEFAULT_REPLY } from '../fakes/fake-ai-client';
import {
  createDeferred,
  createTestMember,
  killApp,
  pressButton,
  readCounter,
  readMessages,
  seedMessages,
  setDeviceState,
  type TestUser,
} from '../support/acceptance';
import { findReply, openChat, sendMessage, typeMessage } from './conversation-actions';

const TEXT = 'Long day';
const FIRST_SENTENCE = 'That sounds like a lot to carry.';

/** One message, one reply, one count, and nothing left waiting or failed. */
async function expectSingleTurn(user: TestUser) {
  await findReply();
  await waitFor(async () => {
    expect(await readMessages(user)).toMatchObject([
      { text: TEXT, status: 'sent' },
      { text: DEFAULT_REPLY, status: 'sent' },
    ]);
  });
  expect((await readCounter(user))?.messagesSent).toBe(1);
  expect(screen.getAllByLabelText(`You: ${TEXT}`)).toHaveLength(1);
  expect(screen.queryByLabelText(/^(Retry|Pip is thinking)$/)).toBeNull();
}

/** Returns the function that lets the model finish. */
async function startPausedReply(user: TestUser) {
  const ending = createDeferred<string>();
  user.aiClient.setAnswer('reply', [`${FIRST_SENTENCE} What `, ending.promise]);
  await openChat(user);
  await sendMessage(TEXT);
  await findReply(FIRST_SENTENCE);
  return () => ending.resolve('feels heaviest right now?');
}

describe('when the app is killed', () => {
  it('keeps the text in the composer', async () => {
    await openChat(await createTestMember());
    await typeMessage(TEXT);

    await openChat();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
  });

  it('offers Retry for a message that never reached the server', async () => {
    const user = await createTestMember();
    const { firebase } = await openChat(user);
    await disableNetwork(firebase.firestore);
    await sendMessage(TEXT);

    await openChat();
    await pressButton('Retry');

    await expectSingleTurn(user);
  });

  it('answers a stored message whose call was never made', async () => {
    const user = await createTestMember();
    await seedMessages(user, [{ text: TEXT, status: 'sending' }]);

    await openChat(user);

    await expectSingleTurn(user);
  });

  it('shows the rest of a reply that was streaming', async () => {
    const user = await createTestMember();
    const finishReply = await startPausedReply(user);

    await killApp();
    await openChat();
    finishReply();

    await expectSingleTurn(user);
  });
});

describe('when the network drops', () => {
  it('sends a message whose write was interrupted once the connection returns', async () => {
    const user = await createTestMember();
    const { firebase } = await openChat(user);
    await disableNetwork(firebase.firestore);
    await sendMessage(TEXT);
    setDeviceState({ isConnected: false });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeDisabled();

    setDeviceState({ isConnected: true });

    await expectSingleTurn(user);
  });

  it('offers Retry for a stored message whose call failed', async () => {
    const user = await createTestMember();
    await openChat(user);
    setDeviceState({ areFunctionsReachable: false });
    await sendMessage(TEXT);
    await screen.findByText('Not sent');
    setDeviceState({ areFunctionsReachable: true });

    await pressButton('Retry');

    await expectSingleTurn(user);
  });

  it('clears the failure when the server finished the reply meanwhile', async () => {
    const user = await createTestMember();
    const finishReply = await startPausedReply(user);
    setDeviceState({ isConnected: false });
    await screen.findByText('Not sent');

    finishReply();
    setDeviceState({ isConnected: true });

    await expectSingleTurn(user);
  });
});

describe('when the server fails', () => {
  it.each(['reply', 'screening'] as const)(
    'offers Retry after a failed %s request',
    async (task) => {
      const user = await createTestMember();
      user.aiClient.setFailure(task, 'timeout');
      await openChat(user);
      await sendMessage(TEXT);
      await screen.findByText(/Pip couldn’t answer just now/);
      user.aiClient.resetAnswers();

      await pressButton('Retry');

      await expectSingleTurn(user);
    },
  );

  it('replaces the partial reply of a function that died, once its lease expires', async () => {
    const user = await createTestMember();
    const leaseExpiresAt = new Date(user.clock.getNow().getTime() + REPLY_TIMEOUT_MS);
    await seedMessages(user, [
      { id: user.uid, text: TEXT, status: 'sending', attemptId: 'dead', leaseExpiresAt },
      { id: getReplyId(user.uid), text: 'Oh no.', status: 'sending' },
    ]);
    await openChat(user);
    await findReply('Oh no.');

    user.clock.advanceBy(2 * REPLY_TIMEOUT_MS);

    await expectSingleTurn(user);
  });
});
