import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import {
  deleteDraft,
  loadDrafts,
  retryUnstoredDrafts,
  saveDraft,
  useDraftStore,
  useStorageWarning,
} from './drafts';
import { writeMirror } from './mirror/mirror-storage';
import { useSignedInUser } from './signed-in-user';

const UID = 'first-user';
const KEY_PREFIX = `tendril:v1:user:${UID}:draft:`;

beforeEach(async () => {
  await loadDrafts(UID);
  useSignedInUser.setState({ uid: UID });
});

it('keeps a draft across a restart', async () => {
  saveDraft('chat', 'Half a thought');

  await loadDrafts(UID);

  expect(useDraftStore.getState()).toEqual({ chat: 'Half a thought' });
});

it('does not restore a deleted draft', async () => {
  saveDraft('chat', 'Half a thought');
  deleteDraft('chat');

  await loadDrafts(UID);

  expect(useDraftStore.getState()).toEqual({});
});

it('keeps the drafts beside a corrupt draft', async () => {
  await AsyncStorage.setItem(`${KEY_PREFIX}chat`, '"Half a thought"');
  await AsyncStorage.setItem(`${KEY_PREFIX}journal`, '"Cut of');

  await loadDrafts(UID);

  expect(useDraftStore.getState()).toEqual({ chat: 'Half a thought' });
});

it('gives up the mirror for a draft when storage is full', async () => {
  await writeMirror(UID, 'messages', [{ id: 'a' }]);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  saveDraft('chat', 'Half a thought');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([`${KEY_PREFIX}chat`]));
});

it('stores a draft on a retry after storage was full', async () => {
  const error = new Error('database or disk is full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  saveDraft('chat', 'Half a thought');
  await waitFor(() => expect(useStorageWarning.getState().status).toBe('open'));

  retryUnstoredDrafts();

  expect(await AsyncStorage.getItem(`${KEY_PREFIX}chat`)).toBe('"Half a thought"');
});
