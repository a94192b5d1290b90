import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { setStringAsync } from 'expo-clipboard';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_REPLY } from '../fakes/fake-ai-client';
import {
  createDeferred,
  createTestMember,
  pressButton,
  readMessages,
  readRecords,
  renderApp,
  seedCounter,
  seedMessages,
  setDeviceState,
} from '../support/acceptance';
import { tapAt } from '../support/tap-at';
import { recorder } from '../support/device/audio-mock';
import { findReply, openChat, sendMessage, typeMessage } from './conversation-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

async function openReplyMenu() {
  const user = await createTestMember();
  await seedMessages(user, ['Long day', 'I’m listening.']);
  await openChat(user);
  fireEvent(await findReply('I’m listening.'), 'longPress');
  return user;
}

describe('sending', () => {
  it('shows the first sentence before the reply is complete', async () => {
    const user = await createTestMember();
    const ending = createDeferred<string>();
    user.aiClient.setAnswer('reply', ['That sounds heavy. What ', ending.promise]);
    await openChat(user);

    await sendMessage('Long day');

    expect(await findReply('That sounds heavy.')).toBeVisible();
    ending.resolve('happened?');
    expect(await findReply('That sounds heavy. What happened?')).toBeVisible();
  });

  it('sends a chip that is pressed on Home, and counts it', async () => {
    await renderApp({ user: await createTestMember() });

    await pressButton('My mind is racing');

    expect(await screen.findByLabelText('You: My mind is racing')).toBeVisible();
    expect(await screen.findByText('4 free messages left today')).toBeVisible();
  });

  it('opens the Paywall for a free user’s sixth message and does not send it', async () => {
    const user = await createTestMember();
    await seedCounter(user, { messagesSent: 5 });
    await openChat(user);

    await sendMessage('One more thing');

    await screen.findByRole('heading', { name: 'Keep growing' });
    expect(await readMessages(user)).toEqual([]);
    await pressButton('Close');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('One more thing');
  });

  it('points to the exercises once the free messages are used up', async () => {
    const user = await createTestMember();
    await seedCounter(user, { messagesSent: 5 });
    await seedMessages(user, ['Long day', 'I’m listening.']);
    await openChat(user);

    await pressButton(/Let’s talk more tomorrow/);

    expect(await screen.findByRole('button', { name: /The long exhale/ })).toBeVisible();
  });

  it('sends once and starts no recording on a double tap', async () => {
    const user = await createTestMember();
    await openChat(user);
    await typeMessage('Long day');

    const tap = { pageX: 350, pageY: 700, timestamp: 0 };
    tapAt(screen.getByLabelText('Send'), tap);
    tapAt(screen.getByLabelText(/^(Send|Record a voice message)$/), { ...tap, timestamp: 150 });

    await findReply();
    expect(await readMessages(user)).toHaveLength(2);
    expect(recorder.record).not.toHaveBeenCalled();
  });

  it('keeps a message that is one character too long, and says why', async () => {
    const user = await createTestMember();
    const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
    await openChat(user);

    await sendMessage(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/4,001 of 4,000/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
    expect(screen.queryByLabelText(/^You: /)).toBeNull();
  });

  it('offers no Send button for blank text', async () => {
    await openChat(await createTestMember());

    await typeMessage(' \n ');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('asks for withdrawn consent in place of the composer', async () => {
    const user = await createTestMember({ aiConsentVersion: null, aiConsentAt: null });
    await renderApp({ user, initialUrl: '/chat' });

    await pressButton('Review and turn on');
    expect(screen.queryByLabelText('Message')).toBeNull();
    await pressButton('I’m 18 or older, and I agree');

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });
});

describe('opening the chat', () => {
  it('offers openers after a reply from days ago', async () => {
    const user = await createTestMember();
    const createdAt = subDays(new Date(), 3);
    await seedMessages(user, [{ role: 'assistant', text: 'Shall we try it?', createdAt }]);

    await openChat(user);

    await findReply('Shall we try it?');
    expect(screen.getByRole('button', { name: 'I can’t sleep' })).toBeVisible();
  });

  it('loads the messages before the newest page', async () => {
    const user = await createTestMember();
    await seedMessages(
      user,
      Array.from({ length: 52 }, (_, index) => `Message ${index}`),
    );
    await openChat(user);

    await pressButton('Load earlier messages');

    await waitForElementToBeRemoved(() => screen.queryByLabelText('Loading earlier messages'));
    expect(screen.queryByLabelText('Load earlier messages')).toBeNull();
  });

  it('shows previous messages and “You’re offline” after a start without a network', async () => {
    const user = await createTestMember();
    await seedMessages(user, ['Long day', 'I’m listening.']);
    await openChat(user);
    await findReply('I’m listening.');

    setDeviceState({ isConnected: false });
    await renderApp({ initialUrl: '/chat' });

    expect(await findReply('I’m listening.')).toBeVisible();
    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('after a reply', () => {
  it('announces the reply to a typed message and does not speak it', async () => {
    await openChat(await createTestMember({ voiceEnabled: true }));

    await sendMessage('Long day');

    const { announceForAccessibility } = AccessibilityInfo;
    await waitFor(() =>
      expect(announceForAccessibility).toHaveBeenCalledWith(`Pip: ${DEFAULT_REPLY}`),
    );
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('offers the model’s follow-ups and exercise', async () => {
    const user = await createTestMember();
    user.aiClient.setAnswer('suggestions', {
      followUps: ['Yes, let’s'],
      exerciseId: 'long-exhale',
    });
    await openChat(user);

    await sendMessage('Long day');

    expect(await screen.findByRole('button', { name: 'Yes, let’s' })).toBeVisible();
    expect(await screen.findByRole('button', { name: /The long exhale/ })).toBeVisible();
  });

  it('offers the bundled follow-ups when the model suggests none', async () => {
    const user = await createTestMember();
    user.aiClient.setFailure('suggestions', 'timeout');
    await openChat(user);

    await sendMessage('Long day');

    expect(await screen.findByRole('button', { name: 'Help me untangle this' })).toBeVisible();
  });

  it.each([
    ['leaves the tab', () => fireEvent.press(screen.getByRole('tab', { name: 'Home' }))],
    ['leaves the app', () => setDeviceState({ appState: 'background' })],
  ])('extracts memories when the user %s', async (_action, leaveConversation) => {
    const user = await createTestMember();
    await openChat(user);
    await sendMessage('My sister visits on Friday');
    await screen.findByRole('button', { name: 'Help me untangle this' });

    leaveConversation();

    await waitFor(() => expect(user.aiClient.getRequests('memories')).toHaveLength(1));
  });

  it('copies a reply', async () => {
    await openReplyMenu();

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('I’m listening.');
  });

  it('stores a report with its reason', async () => {
    const user = await openReplyMenu();

    await pressButton('Report');
    await pressButton('It gave medical advice');

    await waitFor(async () => {
      expect(await readRecords(user, 'replyReports')).toMatchObject([{ reason: 'medicalAdvice' }]);
    });
  });
});
