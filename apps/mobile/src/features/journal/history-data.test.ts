import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { useDraftStore } from '@/lib/drafts';
import { clearMirror, loadMirror, readMirror, writeMirror } from '@/lib/mirror/mirror-storage';
import { useMirroredQuery } from '@/lib/mirror/use-mirrored-query';
import { queueSave } from '@/lib/pending-writes';
import { useSignedInUser } from '@/lib/signed-in-user';

import { deleteMirroredRecord, useHistory, type HistoryScope } from './history-data';

jest.mock('@/lib/mirror/use-mirrored-query', () => ({ useMirroredQuery: jest.fn() }));

// As storage format 1 spells it.
const FULL_QUERY_KEY =
  '{"collectionPath":"users/user-1/journalEntries","orderBy":["createdAt","desc"]}';
const RECENT_QUERY_KEY = FULL_QUERY_KEY.replace('}', ',"limit":20}');
const OLD_ENTRY = { id: 'old', text: 'January' };
const RECENT_ENTRY = { id: 'recent', text: 'March' };
const NEW_ENTRY = { id: 'new', text: 'April' };

function renderEntries(
  scope: HistoryScope,
  queryResult: Partial<ReturnType<typeof useMirroredQuery>>,
) {
  jest.mocked(useMirroredQuery).mockReturnValue({
    data: [],
    status: 'ready',
    isSynced: false,
    retryQuery: jest.fn(),
    ...queryResult,
  });
  return renderHook(() => useHistory('journalEntries', scope)).result.current;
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

  renderEntries('recent', { data: [NEW_ENTRY, editedEntry], isSynced: true });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([NEW_ENTRY, editedEntry, OLD_ENTRY]);
});

it('merges a queued edit of an older record into the full mirror', () => {
  const editedEntry = { ...OLD_ENTRY, text: 'January, edited' };
  queueSave('journalEntries', editedEntry);

  renderEntries('recent', { data: [RECENT_ENTRY] });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([editedEntry, RECENT_ENTRY]);
});

it('does not restore a deleted record from an outdated recent result', () => {
  deleteMirroredRecord('journalEntries', RECENT_ENTRY.id);

  renderEntries('recent', { data: [RECENT_ENTRY], isSynced: false });

  expect(readMirror(FULL_QUERY_KEY)).toEqual([OLD_ENTRY]);
});

it('reads the full mirror offline when the recent query has none', () => {
  const { data } = renderEntries('recent', { status: 'offline' });

  expect(data).toEqual([RECENT_ENTRY, OLD_ENTRY]);
});

it('deletes a record from the recent mirror too', async () => {
  await writeMirror('user-1', RECENT_QUERY_KEY, [NEW_ENTRY, RECENT_ENTRY]);

  deleteMirroredRecord('journalEntries', NEW_ENTRY.id);

  expect(readMirror(RECENT_QUERY_KEY)).toEqual([RECENT_ENTRY]);
});

describe('without a full mirror', () => {
  beforeEach(() => clearMirror('user-1'));

  it('creates one from a recent result that is the whole collection', () => {
    renderEntries('recent', { data: [RECENT_ENTRY], isSynced: true });

    expect(readMirror(FULL_QUERY_KEY)).toEqual([RECENT_ENTRY]);
  });

  it('creates none from a recent result that has reached its limit', () => {
    const entries = Array.from({ length: 20 }, (_, index) => ({ id: `entry-${index}` }));

    renderEntries('recent', { data: entries, isSynced: true });

    expect(readMirror(FULL_QUERY_KEY)).toBeNull();
  });

  it('shows the recent mirror when the full query fails', async () => {
    await writeMirror('user-1', RECENT_QUERY_KEY, [RECENT_ENTRY]);

    const result = renderEntries('all', { status: 'error' });

    expect(result).toMatchObject({ status: 'error', data: [RECENT_ENTRY] });
  });
});
