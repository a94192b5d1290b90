import type { StoredRecord } from '@tendril/domain/records';

import { useSignedInUser } from '../signed-in-user';
import {
  parseStoredJson,
  readUserEntries,
  removeUserValues,
  writeUserValue,
} from '../user-storage';

const NAME_PREFIX = 'mirror:';

// Android's AsyncStorage holds 6 MB in all and cannot read an entry over 2 MB. A UTF-16 code unit
// takes up to 3 bytes there, and drafts and Firebase's stored user need room too.
export const MAX_ENTRY_LENGTH = 500_000;
const MAX_MIRROR_LENGTH = 1_500_000;

// Single documents such as the profile are smaller. Launch needs them, and they free no space.
const MIN_EVICTABLE_LENGTH = 2000;

/** The signed-in user's mirror as JSON by query key, the least recently used first. */
let entries = new Map<string, string>();

function isStoredRecord(value: unknown): value is StoredRecord {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function setMostRecentEntry(queryKey: string, json: string): void {
  entries.delete(queryKey);
  entries.set(queryKey, json);
}

function takeLeadingRecords(records: StoredRecord[]): StoredRecord[] {
  let totalLength = 0;
  return records.filter((record) => {
    totalLength += JSON.stringify(record).length + 1;
    return totalLength < MAX_ENTRY_LENGTH;
  });
}

function selectKeysToEvict(): string[] {
  let totalLength = [...entries.values()].reduce((sum, json) => sum + json.length, 0);
  const queryKeys: string[] = [];
  for (const [queryKey, json] of entries) {
    if (totalLength <= MAX_MIRROR_LENGTH) break;
    if (json.length < MIN_EVICTABLE_LENGTH) continue;
    queryKeys.push(queryKey);
    totalLength -= json.length;
  }
  return queryKeys;
}

function removeEntries(uid: string, queryKeys: string[]): Promise<void> {
  for (const queryKey of queryKeys) entries.delete(queryKey);
  return removeUserValues(
    uid,
    queryKeys.map((queryKey) => NAME_PREFIX + queryKey),
  );
}

/** Reads the mirror into memory, so a screen's first render has its records. Null unloads it. */
export async function loadMirror(uid: string | null): Promise<void> {
  entries = uid === null ? new Map<string, string>() : await readUserEntries(uid, NAME_PREFIX);
}

/** Returns null when the query is not mirrored or its entry is corrupt. */
export function readMirror(queryKey: string): StoredRecord[] | null {
  const json = entries.get(queryKey);
  if (json === undefined) return null;
  setMostRecentEntry(queryKey, json);
  const records = parseStoredJson(json);
  return Array.isArray(records) ? records.filter(isStoredRecord) : null;
}

/** Keeps the leading records that fit in one entry, and evicts the least recently used queries. */
export async function writeMirror(
  uid: string,
  queryKey: string,
  records: StoredRecord[],
): Promise<void> {
  const keptRecords = takeLeadingRecords(records);
  const json = JSON.stringify(keptRecords);
  if (useSignedInUser.getState().uid !== uid || entries.get(queryKey) === json) return;
  setMostRecentEntry(queryKey, json);
  await Promise.all([
    removeEntries(uid, selectKeysToEvict()),
    writeUserValue(uid, NAME_PREFIX + queryKey, keptRecords),
  ]);
}

export function clearMirror(uid: string): Promise<void> {
  return removeEntries(uid, [...entries.keys()]);
}
