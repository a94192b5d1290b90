import type { JournalEntry } from '@tendril/domain/records';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../../../test/support/build-journal-entry';
import { pressButton } from '../../../../../test/support/press-button';
import { EditEntryScreen } from './edit-entry-screen';
import { saveJournalEntry, useJournalEntry } from './journal-data';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ entryId: 'entry' }) }));
jest.mock('@/lib/navigate-back', () => ({ navigateBack: jest.fn() }));
jest.mock('@/features/crisis/use-text-screening', () => ({ useTextScreening: jest.fn() }));
jest.mock('./journal-data', () => ({
  useJournalEntry: jest.fn(),
  saveJournalEntry: jest.fn(),
  getEntryDraftKey: () => 'entry',
}));

function mockEntry(data: JournalEntry | null) {
  jest
    .mocked(useJournalEntry)
    .mockReturnValue({ data, status: 'ready', isSynced: true, retryQuery: jest.fn() });
}

it('saves the open entry after another phone deleted it', async () => {
  const entry = buildJournalEntry({ text: 'Tea' });
  mockEntry(entry);
  render(<EditEntryScreen />);
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Tea and toast');
  mockEntry(null);
  screen.rerender(<EditEntryScreen />);

  await pressButton('Save');

  expect(saveJournalEntry).toHaveBeenCalledWith({ ...entry, text: 'Tea and toast' });
});
