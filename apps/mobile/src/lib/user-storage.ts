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

/** Returns null for a missing, unreadable or corrupt value. Fields named `…At` become Dates. */
export async function readUserValue(uid: string, name: string): Promise<unknown> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(uid, name));
    return json === null ? null : JSON.parse(json, reviveInstant);
  } catch {
    return null;
  }
}

/** Does nothing once `uid` has signed out, so a late write cannot leave data on the phone. */
export async function writeUserValue(uid: string, name: string, value: unknown): Promise<void> {
  if (useSignedInUser.getState().uid !== uid) return;
  await AsyncStorage.setItem(getStorageKey(uid, name), JSON.stringify(value));
}

export async function removeUserValues(uid: string, names: string[]): Promise<void> {
  await Promise.all(names.map((name) => AsyncStorage.removeItem(getStorageKey(uid, name))));
}

export async function listUserValueNames(uid: string, namePrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(getStorageKey(uid, namePrefix)))
    .map((key) => key.slice(getStorageKey(uid, '').length));
}

/** Removes the stored values of every user. */
export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
}
