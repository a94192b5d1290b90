import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { useDraftStore } from '@/lib/drafts';
import { loadMirror, readMirror } from '@/lib/mirror/mirror-storage';
import { useMirroredQuery } from '@/lib/mirror/use-mirrored-query';
import { queueSave } from '@/lib/pending-writes';
import { useSignedInUser } from '@/lib/signed-in-user';

import { deleteMirroredRecord, useHistory } from './history-data';

jest.mock('@/lib/mirror/use-mirrored-query', () => ({ useMirroredQuery: jest.fn() }));

// As storage format 1 spells it.
const FULL_QUERY_KEY =
  '{"collectionPath":"users/user-1/journalEntries","orderBy":["createdAt","desc"]}';
const OLD_ENTRY = { id: 'old', text: 'January' };
const RECENT_ENTRY = { id: 'recent', text: 'March' };
const NEW_ENTRY = { id: 'new', text: 'April' };

function renderRecentEntries(queryResult: Partial<ReturnType<typeof useMirroredQuery>>) {
  jest.mocked(useMirroredQuery).mockReturnValue({
    data: [],
    status: 'ready',
    isSynced: false,
    retryQuery: jest.fn(),
    ...queryResult,
  });
  return renderHook(() => useHistory('journalEntries', 'recent')).result.current;
}

beforeEach(async () => {
  useSignedInUser.setState({ uid: 'user-1' });
  useDraftStore.setState({}, true);
  await AsyncStorage.setItem(
    `tendril:v1:user:user-1:mirror:${FULL_QUERY_KEY}`,
    JSON.stringify([RECENT_ENTRY, OLD_ENTRY]),
  );
  await loadMirror('user-1');
});

it('merges the recent records into the full mirror', () => {
  const editedEntry = { ...RECENT_ENTRY, text: 'March, edited' };

  renderRecentEntries({ data: [NEW_ENTRY, editedEntry], isSynced: true });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([NEW_ENTRY, editedEntry, OLD_ENTRY]);
});

it('merges a queued edit of an older record into the full mirror', () => {
  const editedEntry = { ...OLD_ENTRY, text: 'January, edited' };
  queueSave('journalEntries', editedEntry);

  renderRecentEntries({ data: [RECENT_ENTRY] });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([editedEntry, RECENT_ENTRY]);
});

it('does not restore a deleted record from an outdated recent result', () => {
  deleteMirroredRecord('journalEntries', RECENT_ENTRY.id);

  renderRecentEntries({ data: [RECENT_ENTRY], isSynced: false });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([OLD_ENTRY]);
});

it('reads the full mirror offline when the recent query has none', () => {
  const { data } = renderRecentEntries({ status: 'offline' });

  expect(data).toEqual([RECENT_ENTRY, OLD_ENTRY]);
});
