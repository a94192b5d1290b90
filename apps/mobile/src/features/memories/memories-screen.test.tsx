import type { Memory } from '@tendril/domain/records';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { showToast } from '@/components/toast';
import { watchConnectivity } from '@/lib/connectivity';

import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { pressButton } from '../../../../../test/support/press-button';
import { MemoriesScreen } from './memories-screen';

const mockUseMemories = jest.fn<object, []>();
const mockSetPinned = jest.fn(() => Promise.resolve());
const mockDeleteMemory = jest.fn(() => Promise.resolve());
jest.mock('./memories-data', () => ({
  useMemories: () => mockUseMemories(),
  useSetMemoryPinned: () => mockSetPinned,
  useDeleteMemory: () => mockDeleteMemory,
}));
jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));

const retryQuery = jest.fn();
watchConnectivity();

/** The newest first. The oldest `pinnedCount` are pinned. */
function createMemories(count: number, pinnedCount = 0): Memory[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `memory-${index}`,
    fact: `Fact ${index}`,
    sourceMessageId: 'message-1',
    source: 'free',
    sourceDayNumber: null,
    isPinned: index >= count - pinnedCount,
    createdAt: new Date(2027, 0, 7 - index),
  }));
}

function renderMemories(memories: Memory[], status = 'ready') {
  mockUseMemories.mockReturnValue({ data: memories, status, retryQuery });
  render(<MemoriesScreen />);
}

it('shows a skeleton while loading', () => {
  renderMemories([], 'loading');

  expect(screen.getByLabelText('Loading Pip’s notes')).toBeOnTheScreen();
});

it.each([
  ['ready', 'No notes yet'],
  ['offline', 'You’re offline'],
])('explains an empty list with the status %s', (status, expectedText) => {
  renderMemories([], status);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  renderMemories([], 'error');

  await pressButton('Retry');

  expect(retryQuery).toHaveBeenCalledTimes(1);
});

it('shows the oldest of 1,000 memories first when it is pinned, and renders few rows', async () => {
  renderMemories(createMemories(1000, 1));

  const rows = await screen.findAllByText(/^Fact/);

  expect(rows[0]).toHaveTextContent('Fact 999');
  expect(rows.length).toBeLessThan(50);
});

it('finds a memory whatever the case, spacing and word order', async () => {
  renderMemories(createMemories(1000));

  fireEvent.changeText(await screen.findByLabelText('Search notes'), '  742  FACT ');

  expect(await screen.findByText(/^Fact/)).toHaveTextContent('Fact 742');
});

it('pins a tenth memory', async () => {
  renderMemories(createMemories(10, 9));

  await pressButton('Pin: Fact 0');

  expect(mockSetPinned).toHaveBeenCalledWith('memory-0', true);
});

it('refuses an eleventh pin', async () => {
  renderMemories(createMemories(11, 10));

  await pressButton('Pin: Fact 0');

  expect(mockSetPinned).not.toHaveBeenCalled();
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('up to 10'));
});

it('unpins at the limit', async () => {
  renderMemories(createMemories(10, 10));

  await pressButton('Unpin: Fact 0');

  expect(mockSetPinned).toHaveBeenCalledWith('memory-0', false);
});

it('deletes nothing when the dialog is cancelled', async () => {
  renderMemories(createMemories(1));

  await pressButton('Delete: Fact 0');
  await pressButton('Keep it');

  expect(mockDeleteMemory).not.toHaveBeenCalled();
});

it('shows a failed deletion in the dialog', async () => {
  mockDeleteMemory.mockRejectedValueOnce(new Error('Network failure'));
  renderMemories(createMemories(1));

  await pressButton('Delete: Fact 0');
  await pressButton('Yes, forget');

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t go through/);
  expect(showToast).not.toHaveBeenCalled();
});

it('is read-only offline', async () => {
  setDeviceState({ isConnected: false });
  renderMemories(createMemories(1));

  expect(await screen.findByRole('button', { name: 'Pin: Fact 0' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete: Fact 0' })).toBeDisabled();
});
