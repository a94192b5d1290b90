import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { loadDrafts, saveDraft } from '@/lib/drafts';
import { useSignedInUser } from '@/lib/signed-in-user';

import { StorageWarning } from './storage-warning';

const UID = 'first-user';

async function saveDraftWithFailures(failureCount: number) {
  for (let index = 0; index < failureCount; index++) {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  }
  await act(() => Promise.resolve(saveDraft('chat', 'Half a thought')));
}

beforeEach(async () => {
  await loadDrafts(UID);
  useSignedInUser.setState({ uid: UID });
  render(<StorageWarning />);
});

it('warns when a draft cannot be stored even without the mirror', async () => {
  await saveDraftWithFailures(2);

  expect(screen.getByRole('alert')).toHaveTextContent(/will be lost if Tendril closes/);
});

it('does not warn when dropping the mirror frees enough storage', async () => {
  await saveDraftWithFailures(1);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not warn again after it was dismissed', async () => {
  await saveDraftWithFailures(2);
  fireEvent.press(screen.getByRole('button', { name: 'Got it' }));

  await saveDraftWithFailures(2);

  expect(screen.queryByRole('alert')).toBeNull();
});
