import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSignedInUser } from '../signed-in-user';
import { loadMirror, MAX_ENTRY_LENGTH, readMirror, writeMirror } from './mirror-storage';

const UID = 'first-user';
const STORAGE_KEY = `tendril:v1:user:${UID}:mirror:messages`;
const LARGE_RECORDS = [{ id: 'large', text: 'x'.repeat(MAX_ENTRY_LENGTH * 0.9) }];

beforeEach(async () => {
  await loadMirror(UID);
  useSignedInUser.setState({ uid: UID });
});

it('opens an entry of format 1, with its instants as Dates', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '[{"id":"a","createdAt":"2027-01-09T12:00:00.000Z"}]');

  await loadMirror(UID);

  expect(readMirror('messages')).toEqual([{ id: 'a', createdAt: new Date('2027-01-09T12:00Z') }]);
});

it('keeps written records across a restart', async () => {
  await writeMirror(UID, 'messages', [{ id: 'a' }]);

  await loadMirror(UID);

  expect(readMirror('messages')).toEqual([{ id: 'a' }]);
});

it('shows another user nothing', async () => {
  await writeMirror(UID, 'messages', [{ id: 'a' }]);

  await loadMirror('second-user');

  expect(readMirror('messages')).toBeNull();
});

it('stores nothing after sign-out', async () => {
  useSignedInUser.setState({ uid: null });

  await writeMirror(UID, 'messages', [{ id: 'a' }]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it.each(['[{"id":"a"', '{"id":"a"}', ''])(
  'treats the corrupt entry %j as missing',
  async (json) => {
    await AsyncStorage.setItem(STORAGE_KEY, json);

    await loadMirror(UID);

    expect(readMirror('messages')).toBeNull();
  },
);

it('keeps the records beside a corrupt record', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '[null,{"id":"a"},7]');

  await loadMirror(UID);

  expect(readMirror('messages')).toEqual([{ id: 'a' }]);
});

it('keeps the leading records of an oversized result', async () => {
  await writeMirror(UID, 'messages', [{ id: 'newest' }, ...LARGE_RECORDS, ...LARGE_RECORDS]);

  expect(readMirror('messages')?.map(({ id }) => id)).toEqual(['newest', 'large']);
});

it('evicts the least recently used large entry when it is full', async () => {
  const queryKeys = ['profile', 'first', 'second', 'third', 'fourth'];
  await writeMirror(UID, 'profile', [{ id: UID }]);

  for (const queryKey of queryKeys.slice(1)) await writeMirror(UID, queryKey, LARGE_RECORDS);

  await loadMirror(UID);
  expect(queryKeys.filter((queryKey) => readMirror(queryKey) === null)).toEqual(['first']);
});
