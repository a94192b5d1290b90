import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSignedInUser } from './signed-in-user';

const STORAGE_FORMAT_VERSION = 1;
const KEY_PREFIX = `tendril:v${STORAGE_FORMAT_VERSION}:user:`;

function getStorageKey(uid: string, name: string): string {
  return `${KEY_PREFIX}${uid}:${name}`;
}

function reviveInstant(fieldName: string, value: unknown): unknown {
  return fieldName.endsWith('At') && typeof value === 'string' ? new Date(value) : value;
}

/** Returns null for corrupt JSON. Fields named `…At` become Dates. */
export function parseStoredJson(json: string): unknown {
  try {
    return JSON.parse(json, reviveInstant);
  } catch {
    return null;
  }
}

function readStoredJson(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key).catch(() => null);
}

/** Returns null for a missing, unreadable or corrupt value. */
export async function readUserValue(uid: string, name: string): Promise<unknown> {
  const json = await readStoredJson(getStorageKey(uid, name));
  return json === null ? null : parseStoredJson(json);
}

/** The JSON of each readable value under `namePrefix`, by the rest of its name. */
export async function readUserEntries(
  uid: string,
  namePrefix: string,
): Promise<Map<string, string>> {
  const keyPrefix = getStorageKey(uid, namePrefix);
  const allKeys = await AsyncStorage.getAllKeys().catch(() => []);
  const entries = new Map<string, string>();
  // One read for each key, so an unreadable entry spares the others.
  await Promise.all(
    allKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map(async (key) => {
        const json = await readStoredJson(key);
        if (json !== null) entries.set(key.slice(keyPrefix.length), json);
      }),
  );
  return entries;
}

/** Does nothing once `uid` has signed out, so a late write cannot leave data on the phone. */
export async function writeUserValue(uid: string, name: string, value: unknown): Promise<void> {
  if (useSignedInUser.getState().uid !== uid) return;
  await AsyncStorage.setItem(getStorageKey(uid, name), JSON.stringify(value));
}

export async function removeUserValues(uid: string, names: string[]): Promise<void> {
  await Promise.all(names.map((name) => AsyncStorage.removeItem(getStorageKey(uid, name))));
}

/** Removes the stored values of every user, except those that `shouldRetain` accepts. */
export async function clearUserStorage(
  shouldRetain: (uid: string, name: string) => boolean = () => false,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => {
    if (!key.startsWith(KEY_PREFIX)) return false;
    const [uid = '', ...nameParts] = key.slice(KEY_PREFIX.length).split(':');
    return !shouldRetain(uid, nameParts.join(':'));
  });
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
