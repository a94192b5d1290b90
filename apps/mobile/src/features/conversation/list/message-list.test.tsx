import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildMessage } from '../../../../../../test/support/build-message';
import { buildThreadRows } from '../thread-rows';
import type { Thread } from '../use-thread';
import { AssistantBubble } from './assistant-bubble';
import { DaySeparator } from './day-separator';
import { MessageList } from './message-list';
import { UserBubble } from './user-bubble';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

// These still render. The mock functions only count the calls.
jest.mock('./assistant-bubble', () => ({
  AssistantBubble: jest.fn(jest.requireActual('./assistant-bubble').AssistantBubble),
}));
jest.mock('./user-bubble', () => ({
  UserBubble: jest.fn(jest.requireActual('./user-bubble').UserBubble),
}));
jest.mock('./day-separator', () => ({
  DaySeparator: jest.fn(jest.requireActual('./day-separator').DaySeparator),
}));

const EARLIER_MESSAGES = ['a', 'a-reply', 'b', 'b-reply', 'c'].map((id) => buildMessage(id));
const FIRST_SENTENCE = 'That sounds heavy.';
const SECOND_SENTENCE = 'What happened after the meeting?';

function createList(replyText: string) {
  const messages = [
    ...EARLIER_MESSAGES,
    buildMessage('c-reply', { text: replyText, status: 'sending' }),
  ];
  const thread: Thread = {
    conversationId: 'free',
    latestPage: { data: messages, status: 'ready', isSynced: true, retryQuery: jest.fn() },
    history: { messages, status: 'complete', loadOlderPage: jest.fn() },
    rows: buildThreadRows(messages, { turns: {}, isOnline: true, isHistoryComplete: true }),
    isReplyPending: true,
  };
  return <MessageList thread={thread} />;
}

async function advanceFrames(frameCount: number) {
  for (let frame = 0; frame < frameCount; frame++)
    await act(() => jest.advanceTimersByTimeAsync(16));
}

async function renderFirstSentence() {
  render(createList(FIRST_SENTENCE));
  await advanceFrames(10);
}

function receiveSecondSentence() {
  screen.rerender(createList(`${FIRST_SENTENCE} ${SECOND_SENTENCE}`));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

it('renders exactly one row again for a streamed chunk', async () => {
  await renderFirstSentence();
  expect(screen.getAllByLabelText(/^(You|Pip): /)).toHaveLength(6);
  jest.clearAllMocks();

  receiveSecondSentence();
  await advanceFrames(40);

  const rowRenders = [AssistantBubble, UserBubble, DaySeparator].map(
    (row) => jest.mocked(row).mock.calls.length,
  );
  expect(rowRenders).toEqual([1, 0, 0]);
});

it('shows the first sentence at once and holds back only the next chunk', async () => {
  await renderFirstSentence();

  receiveSecondSentence();

  expect(screen.getByText(SECOND_SENTENCE)).toHaveStyle({ color: 'transparent' });
});

it('reveals a chunk within half a second', async () => {
  await renderFirstSentence();

  receiveSecondSentence();
  await advanceFrames(31);

  expect(screen.getByText(/meeting\?$/)).not.toHaveStyle({ color: 'transparent' });
});

it('shows a chunk at once under Reduce Motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderFirstSentence();

  receiveSecondSentence();

  expect(screen.getByText(/meeting\?$/)).not.toHaveStyle({ color: 'transparent' });
});
