import { create } from 'zustand';

import { clearMirror } from './mirror/mirror-storage';
import { useSignedInUser } from './signed-in-user';
import { parseStoredJson, readUserEntries, removeUserValues, writeUserValue } from './user-storage';

export const DRAFT_NAME_PREFIX = 'draft:';

/**
 * What the user wrote and the server has not confirmed, by draft key. Each change is stored at
 * once, and the drafts are loaded before the first private screen renders.
 */
export const useDraftStore = create<Record<string, unknown>>(() => ({}));

/** `open` from the first draft that cannot be stored until the user dismisses the warning. */
export const useStorageWarning = create<{ status: 'none' | 'open' | 'dismissed' }>(() => ({
  status: 'none',
}));

/** The drafts whose latest change is in memory only. */
const unstoredKeys = new Set<string>();

/** Replaces the drafts in memory with the stored drafts of `uid`. Null unloads them. */
export async function loadDrafts(uid: string | null): Promise<void> {
  const drafts: Record<string, unknown> = {};
  for (const [key, json] of uid === null ? [] : await readUserEntries(uid, DRAFT_NAME_PREFIX)) {
    const value = parseStoredJson(json);
    if (value !== null) drafts[key] = value;
  }
  useDraftStore.setState(drafts, true);
  unstoredKeys.clear();
  useStorageWarning.setState({ status: 'none' });
}

async function storeDraft(uid: string, key: string): Promise<void> {
  const value = useDraftStore.getState()[key];
  if (value === undefined) await removeUserValues(uid, [DRAFT_NAME_PREFIX + key]);
  else await writeUserValue(uid, DRAFT_NAME_PREFIX + key, value);
}

async function persistDraft(key: string): Promise<void> {
  const { uid } = useSignedInUser.getState();
  if (!uid) return;
  unstoredKeys.delete(key);
  try {
    await storeDraft(uid, key).catch(async () => {
      // Storage is full. The mirror can be downloaded again and a draft cannot.
      await clearMirror(uid);
      await storeDraft(uid, key);
    });
  } catch {
    unstoredKeys.add(key);
    useStorageWarning.setState(({ status }) => ({ status: status === 'none' ? 'open' : status }));
  }
}

export function retryUnstoredDrafts(): void {
  for (const key of [...unstoredKeys]) void persistDraft(key);
}

/** `value` must survive JSON; fields named `…At` may be Dates. */
export function saveDraft(key: string, value: unknown): void {
  useDraftStore.setState({ [key]: value });
  void persistDraft(key);
}

export function deleteDraft(key: string): void {
  if (!(key in useDraftStore.getState())) return;
  useDraftStore.setState(({ [key]: _deleted, ...otherDrafts }) => otherDrafts, true);
  void persistDraft(key);
}

export function selectDraftText(drafts: Record<string, unknown>, key: string): string {
  const draft = drafts[key];
  return typeof draft === 'string' ? draft : '';
}

/** Empty text deletes the draft. */
export function saveDraftText(key: string, text: string): void {
  if (text === '') deleteDraft(key);
  else saveDraft(key, text);
}

export function useHasDrafts(): boolean {
  return useDraftStore((drafts) => Object.keys(drafts).length > 0);
}

/** Like `useState('')` for text that survives Back and a restart. */
export function useDraft(key: string): [text: string, setText: (text: string) => void] {
  const text = useDraftStore((drafts) => selectDraftText(drafts, key));
  return [text, (nextText) => saveDraftText(key, nextText)];
}
