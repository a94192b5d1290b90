import type { StoredRecord } from '@tendril/domain/records';

import {
  listUserValueNames,
  readUserValue,
  removeUserValues,
  writeUserValue,
} from '../user-storage';

const NAME_PREFIX = 'mirror:';

// Android's AsyncStorage holds 6 MB in all and cannot read an entry over 2 MB. A UTF-16 code unit
// takes up to 3 bytes there, and drafts and Firebase's stored user need room too.
export const MAX_ENTRY_LENGTH = 600_000;
export const MAX_MIRROR_LENGTH = 1_500_000;

const INDEX_NAME = `${NAME_PREFIX}index`;

/** One mirrored query. The index lists them from the most to the least recently written. */
interface IndexEntry {
  name: string;
  length: number;
}

function isStoredRecord(value: unknown): value is StoredRecord {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function isIndexEntry(value: unknown): value is IndexEntry {
  return typeof value === 'object' && value !== null && 'name' in value && 'length' in value;
}

/** The leading items whose lengths add up to at most `maxLength`. */
function takeWithinLength<T>(items: T[], getLength: (item: T) => number, maxLength: number): T[] {
  let totalLength = 0;
  return items.filter((item) => {
    totalLength += getLength(item);
    return totalLength <= maxLength;
  });
}

function getJsonLength(value: unknown): number {
  return JSON.stringify(value).length;
}

async function storeRecords(uid: string, name: string, records: StoredRecord[]): Promise<void> {
  const keptRecords = takeWithinLength(records, getJsonLength, MAX_ENTRY_LENGTH);
  const storedIndex = await readUserValue(uid, INDEX_NAME);
  const olderEntries = Array.isArray(storedIndex) ? storedIndex.filter(isIndexEntry) : [];
  const entries = [
    { name, length: getJsonLength(keptRecords) },
    ...olderEntries.filter((entry) => entry.name !== name),
  ];
  const keptEntries = takeWithinLength(entries, (entry) => entry.length, MAX_MIRROR_LENGTH);
  const evictedNames = entries.slice(keptEntries.length).map((entry) => entry.name);

  await removeUserValues(uid, evictedNames);
  await writeUserValue(uid, INDEX_NAME, keptEntries);
  await writeUserValue(uid, name, keptRecords);
}

// Writes run one at a time, because each one reads and rewrites the index.
let lastWrite: Promise<void> = Promise.resolve();

/** Keeps the leading records that fit, and evicts the queries that were written longest ago. */
export function writeMirror(uid: string, queryKey: string, records: StoredRecord[]): Promise<void> {
  const startWrite = (): Promise<void> => storeRecords(uid, NAME_PREFIX + queryKey, records);
  lastWrite = lastWrite.then(startWrite, startWrite);
  return lastWrite;
}

/** Returns null when the query is not mirrored or its entry is corrupt. */
export async function readMirror(uid: string, queryKey: string): Promise<StoredRecord[] | null> {
  const records = await readUserValue(uid, NAME_PREFIX + queryKey);
  return Array.isArray(records) ? records.filter(isStoredRecord) : null;
}

export async function clearMirror(uid: string): Promise<void> {
  await removeUserValues(uid, await listUserValueNames(uid, NAME_PREFIX));
}
