import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openCrisisSheetOnce } from '@/features/crisis/open-crisis-sheet';
import { registerCrisisRoute } from '@/lib/crisis-route';
import { useDraftStore } from '@/lib/drafts';

import { buildMessage } from '../../../../../test/support/build-message';
import { getTurn, useTurnStore } from './turn-store';
import { useTurns } from './use-turns';

const mockAccess = { createMessage: jest.fn(), updateStatus: jest.fn() };
const mockChatReply = jest.fn();
jest.mock('./conversation-data', () => ({ useMessageAccess: () => mockAccess }));
jest.mock('@/lib/callable', () => ({
  ...jest.requireActual('@/lib/callable'),
  useCallable: () => mockChatReply,
}));
jest.mock('@/features/crisis/open-crisis-sheet');
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const MESSAGE = buildMessage('a');
const QUOTA_REFUSAL = Object.assign(new Error('refused'), {
  details: { reason: 'messageQuotaExceeded' },
});
const PENDING_PROMISE = new Promise(() => undefined);

async function startTurn(elapsedMs = 0) {
  const turns = renderHook(() => useTurns('free')).result.current;
  turns.startTurn(MESSAGE);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return turns;
}

beforeEach(() => {
  jest.useFakeTimers();
  useTurnStore.setState({}, true);
  useDraftStore.setState({}, true);
  mockAccess.createMessage.mockResolvedValue(undefined);
  mockAccess.updateStatus.mockResolvedValue(undefined);
  mockChatReply.mockReturnValue(PENDING_PROMISE);
});

afterEach(() => {
  jest.useRealTimers();
});

it('keeps the message as a draft while its write is unconfirmed', async () => {
  mockAccess.createMessage.mockReturnValue(PENDING_PROMISE);

  await startTurn(REPLY_TIMEOUT_MS);

  expect(Object.values(useDraftStore.getState())).toEqual([MESSAGE]);
});

it('deletes the draft once the write is confirmed', async () => {
  await startTurn();

  expect(useDraftStore.getState()).toEqual({});
});

it('waits for just under 30 seconds', async () => {
  await startTurn(REPLY_TIMEOUT_MS - 1);

  expect(getTurn('a')?.status).toBe('waiting');
});

it('marks the message as failed after 30 seconds', async () => {
  await startTurn(REPLY_TIMEOUT_MS);

  expect(getTurn('a')?.status).toBe('failed');
  expect(mockAccess.updateStatus).toHaveBeenCalledWith('a', 'failed');
});

it('makes one call with the same id for a double tap on Retry', async () => {
  const { retryTurn } = await startTurn(REPLY_TIMEOUT_MS);
  mockChatReply.mockClear();

  retryTurn(MESSAGE);
  retryTurn(MESSAGE);
  await jest.advanceTimersByTimeAsync(0);

  expect(mockChatReply.mock.calls).toEqual([[{ conversationId: 'free', messageId: 'a' }]]);
});

it('opens the Crisis sheet for a yes that arrives after the timeout', async () => {
  mockChatReply.mockReturnValue(
    new Promise((resolve) =>
      setTimeout(resolve, REPLY_TIMEOUT_MS + 1, { crisisCategory: 'abuse' }),
    ),
  );

  await startTurn(REPLY_TIMEOUT_MS + 1);

  expect(openCrisisSheetOnce).toHaveBeenCalledWith('a', 'abuse');
});

it('does not cover an open Crisis sheet with the Paywall', async () => {
  mockChatReply.mockRejectedValue(QUOTA_REFUSAL);
  const unregisterRoute = registerCrisisRoute();

  await startTurn();
  unregisterRoute();

  expect(router.navigate).not.toHaveBeenCalled();
});

it('opens the Paywall when another device has used up the quota', async () => {
  mockChatReply.mockRejectedValue(QUOTA_REFUSAL);

  await startTurn();

  expect(router.navigate).toHaveBeenCalledWith('/paywall');
});
