import type { Message } from '@tendril/domain/records';
import { act, renderHook } from '@testing-library/react-native';

import { buildMessagePage } from '../../../../../test/support/build-message';
import { MESSAGE_PAGE_SIZE } from './merge-latest-page';
import { useMessageHistory } from './use-message-history';

const mockFetchPageBefore = jest.fn();
jest.mock('./conversation-data', () => ({
  useMessageAccess: () => ({ fetchPageBefore: mockFetchPageBefore }),
}));

function renderHistory() {
  return renderHook((latestPage: Message[]) => useMessageHistory('free', latestPage), {
    initialProps: buildMessagePage(60, MESSAGE_PAGE_SIZE),
  });
}

async function renderWholeHistory() {
  mockFetchPageBefore.mockResolvedValue(buildMessagePage(10, 10));
  const history = renderHistory();
  await act(async () => history.result.current.loadOlderPage());
  return history;
}

it('reads only the page before the oldest loaded message', async () => {
  await renderWholeHistory();

  expect(mockFetchPageBefore.mock.calls).toEqual([['m11']]);
});

it('is complete after a short page', async () => {
  const { result } = await renderWholeHistory();

  expect(result.current.status).toBe('complete');
});

it('leaves no gap when new messages push older ones out of the listener’s page', async () => {
  const { result, rerender } = await renderWholeHistory();

  rerender(buildMessagePage(62, MESSAGE_PAGE_SIZE));

  expect(result.current.messages).toEqual(buildMessagePage(62, 62));
});

it('starts again from a page that does not reach the loaded messages', async () => {
  const { result, rerender } = await renderWholeHistory();

  rerender(buildMessagePage(200, MESSAGE_PAGE_SIZE));

  expect(result.current).toMatchObject({
    messages: buildMessagePage(200, MESSAGE_PAGE_SIZE),
    status: 'hasMore',
  });
});

it('drops older pages when the chat is cleared', async () => {
  const { result, rerender } = await renderWholeHistory();

  rerender([]);

  expect(result.current.messages).toEqual([]);
});

it('reports a page that failed to load', async () => {
  mockFetchPageBefore.mockRejectedValue(new Error('unavailable'));
  const { result } = renderHistory();

  await act(async () => result.current.loadOlderPage());

  expect(result.current.status).toBe('failed');
});
