import type { JournalEntry } from '@tendril/domain/records';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { QueryStatus } from '@/lib/mirror/mirrored-query';

import { buildJournalEntry } from '../../../../../test/support/build-journal-entry';
import { useJournalRecords } from './journal-data';
import { JournalScreen } from './journal-screen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/features/account/profile-data', () => ({ useProfile: () => ({ data: null }) }));
jest.mock('./journal-data', () => ({
  useJournalRecords: jest.fn(),
  getEntryDraftKey: () => 'new',
}));
jest.useFakeTimers();

const retryQuery = jest.fn();

function renderJournal(status: QueryStatus, entries: JournalEntry[] = []) {
  const data = { plans: [], days: [], smallSteps: [], moodRatings: [], entries };
  jest.mocked(useJournalRecords).mockReturnValue({ data, status, isSynced: false, retryQuery });
  render(<JournalScreen />);
}

it('shows a skeleton while loading', () => {
  renderJournal('loading');

  expect(screen.getByRole('progressbar', { name: 'Loading your journal' })).toBeOnTheScreen();
});

it('shows the recent entries while the older ones load', () => {
  const entry = buildJournalEntry();

  renderJournal('loading', [entry]);

  expect(screen.getByText(entry.text)).toBeOnTheScreen();
});

it('retries after an error', () => {
  renderJournal('error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(retryQuery).toHaveBeenCalledTimes(1);
});

it('offers writing when offline with nothing mirrored', () => {
  renderJournal('offline');

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write a note' })).toBeEnabled();
});

it.each([
  ['offline', /^You’re offline/],
  ['error', /^Some pages didn’t load/],
] as const)('shows what it has, with a notice, when the status is %s', (status, expectedNotice) => {
  renderJournal(status, [buildJournalEntry({ text: 'Tea' })]);

  expect(screen.getByText('Tea')).toBeOnTheScreen();
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});
